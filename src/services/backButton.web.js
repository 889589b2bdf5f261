// Screens have no addresses, so that the browser's history says nothing about the vault. One spare entry lets its back
// button go back a screen, where it would otherwise leave the app.
const watchBackButton = (navigation) => {
  const hold = () => navigation.canGoBack() && !history.state?.held && history.pushState({ held: true }, '');

  const handleBack = () => {
    if (history.state?.held || !navigation.canGoBack()) return;
    navigation.goBack();
    hold();
  };

  // Not within the tap, to which a first history entry would add a fifth.
  const stop = navigation.addListener('state', () => setTimeout(hold));
  window.addEventListener('popstate', handleBack);

  return () => {
    stop();
    window.removeEventListener('popstate', handleBack);
  };
};

export { watchBackButton };
