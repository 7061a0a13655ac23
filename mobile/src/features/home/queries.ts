import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';

import type { Schema } from '../../core/api/types';
import { useApiQuery, type ApiQuery } from '../session';

export type Home = Schema<'HomeResponse'>;
export type HomeAction = Schema<'HomeAction'>;
export type HomeVoyage = Schema<'HomeVoyage'>;

/** Refetches on each return to the tab, which stays mounted while records change elsewhere. */
export function useHome(): ApiQuery<'/api/v1/home'> {
  const query = useApiQuery('/api/v1/home');
  const { refetch } = query;
  useFocusEffect(useCallback(() => void refetch({ cancelRefetch: false }), [refetch]));
  return query;
}
