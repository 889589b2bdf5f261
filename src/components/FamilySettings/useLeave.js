import { useNavigation } from '@react-navigation/native';
import { useSelector } from 'react-redux';

import { TEXT } from '../../modules/strings';
import { selectHousehold, vault } from '../../store';
import { selectIsLastAdmin } from '../../store/family';
import { useAttempt, useConfirm } from '../hooks';

const { lastAdmin, leave, members } = TEXT.family;

const useLeave = () => {
  const attempt = useAttempt();
  const confirm = useConfirm();
  const navigation = useNavigation();
  const household = useSelector(selectHousehold);
  const isLastAdmin = useSelector(selectIsLastAdmin);

  return async () => {
    if (isLastAdmin) {
      if (await confirm({ ...lastAdmin, action: members.title })) navigation.navigate('members');
    } else if (await confirm({ ...leave.confirm(household.name), danger: true })) {
      await attempt(() => vault.leave());
    }
  };
};

export { useLeave };
