import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Slab } from '@/components/slab';
import { Touch } from '@/components/touch';
import { RequestActions, type RequestProps } from './request-actions';
import { RequestSummary } from './request-summary';

export function RequestSlab({ request, onAnswer }: RequestProps): ReactNode {
  return (
    <Slab testID="request-slab" style={styles.level}>
      <Touch onPress={() => router.navigate(`/request/${request.id}`)} style={styles.level}>
        <RequestSummary request={request} />
      </Touch>
      <RequestActions request={request} onAnswer={onAnswer} />
    </Slab>
  );
}

const styles = StyleSheet.create({ level: { flexGrow: 1 } });
