import PropTypes from 'prop-types';
import React, { useState } from 'react';

import { Button, Field, FormCard, Select, Sheet, Toggle, useLeaveGuard } from '../../../components';
import { labelProblem } from '../../../modules/items';
import { TEXT } from '../../../modules/strings';
import { kindOptions } from '../modules/useFieldMenu';

const NewField = ({ onClose }) => {
  const [label, setLabel] = useState('');
  const [kind, setKind] = useState('text');
  const [secret, setSecret] = useState(false);
  const [tried, setTried] = useState(false);
  const release = useLeaveGuard(label !== '');
  const problem = labelProblem(label);
  const words = TEXT.vault.form;

  const handleKind = (chosen) => {
    setKind(chosen);
    if (chosen === 'password' || chosen === 'pin') setSecret(true);
  };

  const handleAdd = () => {
    if (problem) return setTried(true);

    release();
    onClose({ kind, label, secret });
  };

  return (
    <Sheet
      footer={
        <Button accent onPress={handleAdd}>
          {words.addThisField}
        </Button>
      }
      title={words.addField}
    >
      <FormCard>
        <Field
          autoFocus
          error={tried ? problem : undefined}
          label={words.fieldName}
          value={label}
          onChange={setLabel}
          onSubmit={handleAdd}
        />
        <Select label={words.fieldKind} options={kindOptions()} value={kind} onChange={handleKind} />
        <Toggle caption={words.menu.secretText} label={words.secret} value={secret} onChange={setSecret} />
      </FormCard>
    </Sheet>
  );
};

NewField.propTypes = { onClose: PropTypes.func.isRequired };

export { NewField };
