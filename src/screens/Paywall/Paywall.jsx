import PropTypes from 'prop-types';
import React, { useEffect, useState } from 'react';
import { useSelector } from 'react-redux';

import { Offer } from './components/Offer';
import { PLANS } from '../../../protocol/limits';
import { Banner, Row, Screen, Text, useLeaveScreen, useToast, View } from '../../components';
import { formatDayAt } from '../../modules/days';
import { GLYPH } from '../../modules/icons';
import { TEXT } from '../../modules/strings';
import { selectHousehold, selectPlan } from '../../store';

const BENEFITS = { items: GLYPH.key, attachments: GLYPH.attach, members: GLYPH.members };

const Paywall = ({ route }) => {
  const household = useSelector(selectHousehold);
  const plan = useSelector(selectPlan);
  const leave = useLeaveScreen();
  const toast = useToast();
  const isPremium = plan.name === 'premium';
  const [wasPremium] = useState(isPremium);
  const total = route.params?.total;

  // Closing lets the action that met the limit go on, whoever bought or granted Premium.
  useEffect(() => {
    if (wasPremium || !isPremium) return;
    toast(TEXT.plans.premiumStarted);
    leave();
  }, [isPremium, leave, toast, wasPremium]);

  const admins = household.members.filter(({ role }) => role === 'admin').map(({ name }) => name);
  const atLimit = wasPremium ? TEXT.plans.atPremiumLimit : TEXT.plans.atLimit;

  return (
    <Screen subtitle={TEXT.plans.neverLocked} title={TEXT.plans.premium}>
      {total && <Banner glyph={GLYPH.info} title={atLimit(total, PLANS[wasPremium ? 'premium' : 'free'][total])} />}
      <View>
        {Object.entries(BENEFITS).map(([name, glyph]) => (
          <Row
            key={name}
            accent
            caption={TEXT.plans.benefitFree(plan.totals[name], PLANS.free[name])}
            glyph={glyph}
            title={TEXT.plans.benefit(name, PLANS.premium[name])}
          />
        ))}
      </View>
      {isPremium && <Text bold>{TEXT.plans.premiumUntil(formatDayAt(plan.premiumUntil))}</Text>}
      {!isPremium &&
        (household.role === 'admin' ? <Offer /> : <Banner glyph={GLYPH.admin} title={TEXT.plans.askAdmin(admins)} />)}
    </Screen>
  );
};

Paywall.propTypes = { route: PropTypes.object.isRequired };

export { Paywall };
