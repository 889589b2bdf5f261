import { useNavigation } from '@react-navigation/native';
import React from 'react';
import { useDispatch, useSelector } from 'react-redux';

import { formatDayAt } from '../../modules/days';
import { GLYPH } from '../../modules/icons';
import { TEXT } from '../../modules/strings';
import { openNotificationSettings } from '../../services/notifications';
import { selectPlan } from '../../store';
import { selectIsAdmin } from '../../store/family';
import { chooseBilling } from '../../store/premium';
import { requestPermission, selectPermission } from '../../store/reminders';
import { useRestore } from '../hooks/useRestore';
import { Section } from '../Section';
import { Setting } from '../Setting';

const PlanSettings = () => {
  const dispatch = useDispatch();
  const handleRestore = useRestore(chooseBilling);
  const isAdmin = useSelector(selectIsAdmin);
  const navigation = useNavigation();
  const permission = useSelector(selectPermission);
  const plan = useSelector(selectPlan);

  const handleNotifications = () => (permission === 'ask' ? dispatch(requestPermission()) : openNotificationSettings());

  return (
    <>
      <Section small title={TEXT.plans.reminders}>
        <Setting
          caption={TEXT.plans.permissions[permission]}
          glyph={permission === 'granted' ? GLYPH.reminder : GLYPH.reminderOff}
          title={TEXT.plans.notifications}
          onPress={permission === 'unavailable' ? undefined : handleNotifications}
        />
      </Section>
      <Section small title={TEXT.plans.premium}>
        <Setting
          caption={plan.name === 'premium' ? TEXT.plans.premiumUntil(formatDayAt(plan.premiumUntil)) : TEXT.plans.free}
          glyph={GLYPH.premium}
          title={TEXT.plans.subscription}
          onPress={() => navigation.navigate('paywall')}
        />
        {isAdmin && <Setting glyph={GLYPH.restore} title={TEXT.plans.restore} onPress={handleRestore} />}
      </Section>
    </>
  );
};

export { PlanSettings };
