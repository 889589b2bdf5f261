// Both run in the page, so they use nothing from outside themselves.

// Whatever takes a tap or the keyboard needs a role and a 44 px target. axe checks that it has a name.
const controlFaults = () => {
  const TARGET = 44;
  const CONTROL =
    'a, button, input, textarea, [role=button], [role=checkbox], [role=link], [role=radio], [role=switch], [role=tab]';
  const scrolls = (element) => /auto|scroll/.test(getComputedStyle(element).overflow);

  return [...document.querySelectorAll(`${CONTROL}, [tabindex="0"]`)]
    .filter((element) => element.checkVisibility() && !element.closest('[inert], [aria-hidden=true]'))
    .flatMap((element) => {
      const { offsetHeight: height, offsetWidth: width } = element;
      const name = element.ariaLabel ?? element.textContent.slice(0, 60);
      if (!element.matches(CONTROL)) return scrolls(element) ? [] : `No role: ${name}`;

      return Math.min(height, width) < TARGET ? `${width} by ${height}: ${name}` : [];
    });
};

// Text and controls stay on the screen, unless they are in a strip that is made to scroll sideways.
const overflowFaults = () => {
  const inStrip = (element) =>
    Boolean(element) && (getComputedStyle(element).overflow === 'auto hidden' || inStrip(element.parentElement));

  return [...document.querySelectorAll('[dir=auto], input, textarea, [tabindex="0"]')]
    .filter((element) => element.checkVisibility() && !element.closest('[inert]') && !inStrip(element))
    .filter((element) => {
      const { left, right } = element.getBoundingClientRect();
      const spills = getComputedStyle(element).overflowX === 'visible' && element.scrollWidth > element.clientWidth + 2;

      return left < -1 || right > innerWidth + 1 || (spills && element.matches('[dir=auto]'));
    })
    .map((element) => element.ariaLabel ?? element.textContent.slice(0, 60));
};

export { controlFaults, overflowFaults };
