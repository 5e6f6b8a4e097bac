import { useShareImageMutation } from '../store/api/sharingApi';
import type { CaptureTarget } from '../types/images';
import { useExclusiveActionRunner } from './useExclusiveActionRunner';

export function useImageSharing(): {
  isSharing: boolean;
  shareView: (target: CaptureTarget) => Promise<void>;
} {
  const runAction = useExclusiveActionRunner();
  const [shareImage, { isLoading }] = useShareImageMutation();
  return {
    isSharing: isLoading,
    shareView: target => runAction(() => shareImage(target).unwrap()),
  };
}
