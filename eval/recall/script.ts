/** Something said once in a long conversation, and a later question that needs it. `#` stands for a figure. */
export interface Planted {
  user: string;
  answer: string;
  question: string;
  /** The words that must reach the model. */
  needed: string;
}

/** The stuff of one family of conversations. In small talk `#` is a price and `@` a topic. */
export interface Script {
  topics: string[];
  questions: string[];
  remarks: string[];
  answerSentences: string[];
  userFacts: Planted[];
  aiFacts: Planted[];
}

export const stated = (user: string, question: string, needed = '#'): Planted => ({
  user,
  answer: '',
  question,
  needed,
});
export const answered = (user: string, answer: string, question: string, needed = '#'): Planted => ({
  user,
  answer,
  question,
  needed,
});
