import { useSelector } from 'react-redux';
import { selectLanguageOrder } from './languagesSlice';

export function useLanguageOrder(projectId) {
  return useSelector(state => selectLanguageOrder(state, projectId));
}
