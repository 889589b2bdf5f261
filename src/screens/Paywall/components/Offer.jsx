import React, { useState } from 'react';

import { OwnerGrant } from './OwnerGrant';
import { Banner, Button, Choice, Spinner, Text, useAttempt } from '../../../components';
import { billingProblem, useRestore } from '../../../components/hooks/useRestore';
import { GLYPH } from '../../../modules/icons';
import { TEXT } from '../../../modules/strings';
import { buyPremium } from '../../../store/premium';
import { useOffer } from '../modules/useOffer';

const priceOf = ({ id, price }) => TEXT.plans.planPrice[id](price);

const Offer = () => {
  const attempt = useAttempt();
  const { load, offer } = useOffer();
  const handleRestore = useRestore(() => offer.billing);
  const [chosen, setChosen] = useState();
  const [problem, setProblem] = useState();

  if (!offer) return <Spinner label={TEXT.common.loading} />;
  if (offer.problem) {
    return (
      <>
        <Banner error action={{ text: TEXT.common.retry, onPress: load }} glyph={GLYPH.offline} text={offer.problem} />
        <OwnerGrant title={TEXT.plans.otherWay} />
      </>
    );
  }
  if (!offer.billing) return <OwnerGrant title={TEXT.plans.noStore} />;

  const plan = offer.plans.find(({ id }) => id === chosen) ?? offer.plans[0];

  const handleBuy = () => {
    setProblem();

    return attempt(() => buyPremium(offer.billing, plan.id), {
      onError: (_, error) => setProblem(billingProblem(error)),
    });
  };

  return (
    <>
      <Choice
        label={TEXT.plans.choosePlan}
        options={offer.plans.map((each) => ({ text: priceOf(each), value: each.id }))}
        value={plan.id}
        onChange={setChosen}
      />
      {problem && <Banner error glyph={GLYPH.alert} text={problem} />}
      <Button accent onPress={handleBuy}>
        {TEXT.plans.subscribe(priceOf(plan))}
      </Button>
      <Text caption center muted>
        {offer.billing.store === 'test' ? TEXT.plans.testMode : TEXT.plans.renews}
      </Text>
      <Button plain onPress={handleRestore}>
        {TEXT.plans.restore}
      </Button>
    </>
  );
};

export { Offer };
