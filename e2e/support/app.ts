/** The app's controls, by the names that a user sees. */
export function appOn(page, url) {
  const button = (name) => page.getByRole('button', { name, exact: typeof name === 'string' });
  const shown = (id) => page.getByTestId(id).filter({ visible: true });

  const app = {
    page,
    button,
    shown,
    tab: (name) => page.getByRole('tab', { name, exact: true }),
    field: (name) => page.getByRole('textbox', { name, exact: true }),
    text: (text) => page.getByText(text, { exact: typeof text === 'string' }).filter({ visible: true }),
    open: (path = '/') => page.goto(url + path),
    lastReply: () => shown('reply').last(),
    replyFinished: () => app.lastReply().getByRole('button', { name: 'Copy' }).waitFor(),

    async startAnalysis(ticker, template = 'Quick Outlook') {
      await app.open(`/chart/${ticker}`);
      await button('AI').tap();
      await shown('template').filter({ hasText: template }).tap();
    },
    async analyse(ticker, template?) {
      await app.startAnalysis(ticker, template);
      await app.replyFinished();
    },
    async send(question) {
      await app.field('Your question').fill(question);
      await button('Send').tap();
      await shown('question').last().getByText(question).waitFor();
    },
    async ask(question) {
      await app.send(question);
      await app.replyFinished();
    },

    /** What the chart tells a screen reader is in view. */
    async candlesInView() {
      const [, count, from, to] = /^(\d+) candles, (.+) to (.+)$/.exec(await shown('chart').getAttribute('aria-label'));
      return { count: Number(count), from, to };
    },
  };
  return app;
}
