import React from 'react';
import { useSelector } from 'react-redux';

import { Banner, useAttempt } from '../../../components';
import { titleOf } from '../../../modules/items';
import { TEXT } from '../../../modules/strings';
import { selectSync, vault } from '../../../store';

const Notices = () => {
  const attempt = useAttempt();
  const { notices } = useSelector(selectSync);

  return notices.map(({ data = {}, id, type }, index) => (
    <Banner
      {...TEXT.sync.notices[type](titleOf({ data }))}
      key={index}
      onDismiss={() => attempt(() => vault.dismissNotice(id))}
    />
  ));
};

export { Notices };
