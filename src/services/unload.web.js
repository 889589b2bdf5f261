const forms = new Set();

const warn = (event) => event.preventDefault();

const stopWarning = () => window.removeEventListener('beforeunload', warn);

// A `drafted` form comes back by itself at the next start.
const warnBeforeUnload = ({ drafted }) => {
  const form = { drafted };
  forms.add(form);
  window.addEventListener('beforeunload', warn);

  return () => {
    forms.delete(form);
    if (forms.size === 0) stopWarning();
  };
};

const wouldLoseText = () => [...forms].some(({ drafted }) => !drafted);

export { stopWarning, warnBeforeUnload, wouldLoseText };
