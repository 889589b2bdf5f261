import PropTypes from 'prop-types';
import React from 'react';

import { Block } from './Block';
import { Banner, Button, ListScreen, Text, useAttempt } from '../../../components';
import { today } from '../../../modules/days';
import { GLYPH } from '../../../modules/icons';
import { printable } from '../../../modules/pages/printable';
import { TEXT } from '../../../modules/strings';
import { printPage, sharePage } from '../../../services/printer';
import { withPictures } from '../modules/withPictures';

const { handOver: words } = TEXT.transfer;

const secretsIn = ({ rows = [], wifi }) => rows.filter(({ secret }) => secret).length + (wifi ? 1 : 0);

const Preview = ({ sheet, onBack, onEdit }) => {
  const attempt = useAttempt();
  const secrets = sheet.sections.flatMap(({ blocks }) => blocks).reduce((sum, block) => sum + secretsIn(block), 0);

  const handleOutput = (output) =>
    attempt(async () => output(await printable(await withPictures(sheet)), `sheet-${today()}.pdf`));

  return (
    <ListScreen
      footer={
        <>
          <Button accent glyph={GLYPH.print} onPress={() => handleOutput(printPage)}>
            {words.print}
          </Button>
          {sharePage && (
            <Button glyph={GLYPH.share} outlined onPress={() => handleOutput(sharePage)}>
              {words.share}
            </Button>
          )}
        </>
      }
      headerTitle={words.previewTitle}
      renderItem={({ item }) => <Block {...item} />}
      sections={sheet.sections.map(({ blocks, heading }) => ({ data: blocks, title: heading }))}
      subtitle={sheet.caption}
      title={sheet.title}
      onBack={onBack}
    >
      <Banner
        action={{ text: words.edit, onPress: onEdit }}
        glyph={secrets ? GLYPH.warning : GLYPH.hide}
        text={words.secretsOn(secrets)}
      />
      {sheet.intro ? <Text>{sheet.intro}</Text> : null}
    </ListScreen>
  );
};

Preview.propTypes = { sheet: PropTypes.object.isRequired, onBack: PropTypes.func, onEdit: PropTypes.func.isRequired };

export { Preview };
