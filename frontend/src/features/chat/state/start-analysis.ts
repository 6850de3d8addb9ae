import type { Template } from '@chart-analyzer/core/contract';
import { takeSnapshot, type SnapshotSource } from '@chart-analyzer/core/indicators';
import { newId } from '@/services/ids';
import { trySaving } from '@/services/notices';
import { turnId, type Conversation } from '@/storage/conversation-records';
import { createConversation, turnLock } from '@/storage/conversations';
import { whileHolding } from '@/storage/other-tabs';
import { newTurn } from './new-turn';
import { receiveReply } from './receive-reply';
import { aloneIn } from './replies';
import { showSummary } from './summaries';
import { useThreads } from './threads';

/** New conversations that have not been on screen yet. */
export const justStarted = new Set<string>();

/** Saves a new conversation and asks for its analysis. Gives its ID as soon as it is saved, or none if it is not. */
export function startAnalysis(chart: Omit<SnapshotSource, 'takenAt'>, template: Template): Promise<string | undefined> {
  const id = newId();
  const basis = { snapshot: takeSnapshot({ ...chart, takenAt: new Date() }, template), template };
  const { ticker, name, interval, takenAt } = basis.snapshot;
  const turn = newTurn(id, 0, template.promptText);
  const conversation: Conversation = {
    id,
    ticker,
    name,
    interval,
    templateId: template.id,
    templateName: template.name,
    createdAt: takenAt,
    updatedAt: takenAt,
    firstLine: '',
    unanswered: true,
  };

  return new Promise((resolve) => {
    void aloneIn(id, (stopSignal) =>
      whileHolding(turnLock(id, turnId(turn)), async () => {
        if (!(await trySaving('The analysis', createConversation(conversation, basis, turn)))) return;
        useThreads.setState({ [id]: { basis, turnIds: [turnId(turn)], turns: { [turnId(turn)]: turn } } });
        showSummary(conversation);
        justStarted.add(id);
        resolve(id);
        await receiveReply(turn, stopSignal);
      }),
    ).then(() => resolve(undefined));
  });
}
