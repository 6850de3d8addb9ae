import { router } from 'expo-router';
import { View } from 'react-native';
import { Action } from '@/components/ui/Action';
import { pageContent } from '@/components/ui/Page';
import { FailurePanel, NothingHere } from '@/components/ui/Placeholders';
import type { useThread } from './state/use-thread';

/** Says why a conversation's chart is not there. It shows nothing while that is still being read. */
export function ThreadMissing({
  thread: { deleted, failed, turnIds, reopen },
}: {
  thread: ReturnType<typeof useThread>;
}) {
  return (
    <View style={pageContent}>
      {deleted ? (
        <NothingHere
          icon="history"
          title="This conversation is gone"
          detail="It was deleted, or was made on another device."
        >
          <Action label="Go to History" look="filled" onPress={() => router.dismissTo('/history')} />
        </NothingHere>
      ) : (
        (failed || turnIds) && (
          <FailurePanel
            title="This conversation’s chart cannot be read"
            detail="What is stored was left as it is. The conversation cannot be continued without it."
            onRetry={reopen}
          />
        )
      )}
    </View>
  );
}
