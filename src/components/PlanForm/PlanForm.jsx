import PropTypes from 'prop-types';
import React from 'react';

import { TEXT } from '../../modules/strings';
import { Button } from '../Button';
import { FormCard } from '../FormCard';
import { Screen } from '../Screen';
import { Select } from '../Select';
import { Text } from '../Text';

const PlanForm = ({ children, form, ...screen }) => (
  <Screen
    {...screen}
    footer={
      <>
        {Object.keys(form.errors).length > 0 && (
          <Text bold caption center error role="alert">
            {TEXT.plans.notSaved}
          </Text>
        )}
        <Button accent onPress={form.save}>
          {TEXT.common.save}
        </Button>
      </>
    }
  >
    {children}
    {form.categoryField && (
      <FormCard>
        <Select {...form.categoryField} label={TEXT.plans.category} />
      </FormCard>
    )}
  </Screen>
);

PlanForm.propTypes = {
  children: PropTypes.node,
  form: PropTypes.object.isRequired,
};

export { PlanForm };
