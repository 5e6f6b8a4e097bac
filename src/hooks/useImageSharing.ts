import { useShareImageMutation } from '../store/api/sharingApi';
import type { CaptureTarget } from '../types/images';
import { useActionRunner } from './useActionRunner';

export function useImageSharing(): {
  isSharing: boolean;
  shareView: (target: CaptureTarget) => Promise<void>;
} {
  const runAction = useActionRunner();
  const [shareImage, { isLoading }] = useShareImageMutation();
  return {
    isSharing: isLoading,
    shareView: target => runAction(() => shareImage(target).unwrap()),
  };
}
