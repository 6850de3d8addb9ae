import { Modal, StyleSheet, View } from 'react-native';
import { create } from 'zustand';
import { color, space } from '@/constants/tokens';
import { Action } from './Action';
import { Label } from './Label';
import { Panel, Row } from './Layout';

interface Question {
  title: string;
  detail: string;
  /** The destructive button's label. */
  verb: string;
}

const usePending = create<{ pending?: Question & { resolve(agreed: boolean): void } }>(() => ({}));

/** Asks before something is destroyed. `Alert.alert` would do nothing on the web. */
export function askToConfirm(question: Question): Promise<boolean> {
  return new Promise((resolve) => usePending.setState({ pending: { ...question, resolve } }));
}

export function ConfirmationHost() {
  const { pending } = usePending();
  if (!pending) return null;
  const answer = (agreed: boolean) => {
    usePending.setState({ pending: undefined });
    pending.resolve(agreed);
  };
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={pending.title}
      onRequestClose={() => answer(false)}
    >
      <View style={styles.scrim}>
        <Panel testID="confirmation" title={pending.title} style={styles.dialog}>
          <Label tone="muted">{pending.detail}</Label>
          <Row>
            <Action label="Cancel" tone="plain" onPress={() => answer(false)} style={styles.button} />
            <Action label={pending.verb} tone="falling" onPress={() => answer(true)} style={styles.button} />
          </Row>
        </Panel>
      </View>
    </Modal>
  );
}

const styles = StyleSheet.create({
  scrim: { flex: 1, alignItems: 'center', justifyContent: 'center', padding: space.xl, backgroundColor: color.scrim },
  dialog: { width: '100%', maxWidth: 400 },
  button: { flex: 1 },
});
