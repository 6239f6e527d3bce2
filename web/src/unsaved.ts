let holds = 0;

const ask = (event: Event) => event.preventDefault();

export const hasUnsavedForm = () => holds > 0;

export function holdPage() {
  holds++;
  window.addEventListener('beforeunload', ask);
  return () => {
    if (--holds === 0) window.removeEventListener('beforeunload', ask);
  };
}
