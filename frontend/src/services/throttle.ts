/** Runs `action` once, `delay` after the first of any number of calls to `soon`. */
export function throttled(action: () => void, delay: number) {
  let timer: ReturnType<typeof setTimeout> | undefined;
  function cancel() {
    clearTimeout(timer);
    timer = undefined;
  }
  function soon() {
    timer ??= setTimeout(() => {
      cancel();
      action();
    }, delay);
  }
  return { soon, cancel };
}
