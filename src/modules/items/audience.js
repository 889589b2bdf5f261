import { TEXT } from '../strings/index.js';

const namesOf = (household, ids) => ids.map((id) => household.names[id] ?? TEXT.vault.someone);

// Who sees what is kept in a category, told to `member`.
const audienceOf = (household, member, { access, readers }) => {
  const { alone, later, shared } = TEXT.vault.audience;
  const others = namesOf(
    household,
    readers.filter((id) => id !== member),
  );
  if (others.length) return shared(others);

  const roles = ['adult', 'teen'].filter((role) => access[role] !== 'none');

  return roles.length ? `${alone} ${later(roles)}` : alone;
};

const audienceChange = (household, from, to, amount) => {
  const onlyIn = (one, other) =>
    namesOf(
      household,
      one.readers.filter((id) => !other.readers.includes(id)),
    );

  return TEXT.vault.move.change(onlyIn(to, from), onlyIn(from, to), amount > 1 ? 'them' : 'it');
};

export { audienceChange, audienceOf };
