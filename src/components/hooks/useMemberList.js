import { useSelector } from 'react-redux';

import { useFetched } from './useFetched';
import { selectAccount, selectHousehold, selectSync, vault } from '../../store';

const listMembers = () => vault.listMembers();

// The emails and the people waiting, which only the server knows. With sync off, nothing is asked.
const useMemberList = ({ watch } = {}) => {
  const { signedIn } = useSelector(selectAccount);
  const { enabled, pendingMembers } = useSelector(selectSync);
  const size = useSelector((state) => selectHousehold(state)?.members.length);

  return useFetched(enabled && signedIn ? listMembers : undefined, { version: `${pendingMembers} ${size}`, watch });
};

export { useMemberList };
