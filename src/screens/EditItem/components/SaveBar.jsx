import PropTypes from 'prop-types';
import React from 'react';

import { Button, Text } from '../../../components';
import { TEXT } from '../../../modules/strings';
import { useSave } from '../modules/useSave';

// The state of saving is kept here, so that a tap on Save does not draw the whole form again.
const SaveBar = ({ editing, problems, onProblem }) => {
  const { failure, save } = useSave(editing, onProblem);
  const words = TEXT.vault.form;
  const message = failure ?? problems.item ?? (Object.keys(problems).length > 0 && words.fix);

  return (
    <>
      {message && (
        <Text caption center error role="alert">
          {words.unsaved(message)}
        </Text>
      )}
      <Button accent onPress={save}>
        {TEXT.common.save}
      </Button>
    </>
  );
};

SaveBar.propTypes = {
  editing: PropTypes.object.isRequired,
  problems: PropTypes.object.isRequired,
  onProblem: PropTypes.func.isRequired,
};

export { SaveBar };
