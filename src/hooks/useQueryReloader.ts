import { useDispatch } from 'react-redux';
import { serviceApi, TAG_TYPES } from '../store/api/serviceApi';

/** Returns a function that repeats every database query, since one fault fails several. */
export function useQueryReloader(): () => void {
  const dispatch = useDispatch();

  return () => dispatch(serviceApi.util.invalidateTags([...TAG_TYPES]));
}
