import type { Interval, Reading } from '@chart-analyzer/core/contract';
import { countOf, formatDollars, formatPeriod } from '@chart-analyzer/core/format';
import { StyleSheet, View } from 'react-native';
import { Label } from '@/components/ui/Label';
import { space, type Tone } from '@/constants/tokens';
import { ListItem } from './Markdown';

export function ReadingEvidence({ reading, interval }: { reading: Reading; interval: Interval }) {
  const when = (t: number) => formatPeriod(t, interval);
  const levels = reading.levels.map(
    ({ kind, price, touches, dates }) =>
      `${formatDollars(price)} ${kind}, ${countOf(touches, 'touch', 'touches')}: ${dates.map(when).join('; ')}`,
  );
  const divergences = reading.divergences.map(
    ({ indicator, bias, from, to }) => `${indicator.toUpperCase()}, ${bias}, from ${when(from.t)} to ${when(to.t)}`,
  );
  const sections: [title: string, tone: Tone, lines: string[]][] = [
    ['For', 'rising', reading.evidenceFor],
    ['Against', 'falling', reading.evidenceAgainst],
    ['Levels', 'action', levels],
    ['Divergences', 'action', divergences],
    ['Patterns', 'action', reading.patterns.map(({ name, detail }) => `${name}. ${detail}`)],
  ];
  return sections
    .filter(([, , lines]) => lines.length)
    .map(([title, tone, lines]) => (
      <View key={title} style={styles.section}>
        <Label variant="overline" tone={tone} role="heading">
          {title}
        </Label>
        {lines.map((line, order) => (
          <ListItem key={order} marker="•">
            <Label>{line}</Label>
          </ListItem>
        ))}
      </View>
    ));
}

const styles = StyleSheet.create({ section: { gap: space.xs, paddingBottom: space.xs } });
