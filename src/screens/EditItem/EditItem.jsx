import PropTypes from 'prop-types';
import React, { startTransition, useCallback, useEffect, useState } from 'react';

import { ItemForm } from './components/ItemForm';
import { openDraft } from './modules/openDraft';
import { Empty, Screen, Spinner } from '../../components';
import { GLYPH } from '../../modules/icons';
import { TEXT } from '../../modules/strings';

const EditItem = ({ route: { params } }) => {
  const [{ draft, error, loading }, setOpened] = useState({ loading: true });

  const open = useCallback(
    () =>
      openDraft(params).then(
        (opened) => startTransition(() => setOpened({ draft: opened })),
        (reason) => setOpened({ error: reason }),
      ),
    [params],
  );

  useEffect(() => {
    open();
  }, [open]);

  if (draft) return <ItemForm key={draft.id} opened={draft} />;

  return (
    <Screen>
      {loading && <Spinner label={TEXT.common.loading} />}
      {error && (
        <Empty
          action={{ text: TEXT.common.retry, onPress: open }}
          glyph={GLYPH.alert}
          title={TEXT.common.problem(error)}
        />
      )}
      {!loading && !error && <Empty glyph={GLYPH.trash} text={TEXT.vault.item.goneText} title={TEXT.vault.item.gone} />}
    </Screen>
  );
};

EditItem.propTypes = { route: PropTypes.object.isRequired };

export { EditItem };
