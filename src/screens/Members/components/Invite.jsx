import PropTypes from 'prop-types';
import React, { useEffect, useState } from 'react';
import { Share } from 'react-native';
import { useSelector } from 'react-redux';

import { Button, Grid, QR, Sheet, Text } from '../../../components';
import { useCopy } from '../../../components/itemHooks';
import { formatMoment } from '../../../modules/days';
import { GLYPH } from '../../../modules/icons';
import { spacedCode, webLink } from '../../../modules/invites';
import { TEXT } from '../../../modules/strings';
import { selectSync } from '../../../store';

const { invite } = TEXT.family;

const Invite = ({ code, expiresAt, server, onClose }) => {
  const copy = useCopy();
  const pending = useSelector((state) => selectSync(state).pendingMembers);
  const [before] = useState(pending);

  const link = webLink({ code, server });
  const message = invite.message({ code: spacedCode(code), link });

  // Someone has asked to join, and the list below shows them.
  useEffect(() => {
    if (pending > before) onClose();
  }, [before, onClose, pending]);

  // Many desktop browsers have no share sheet. Closing one rejects too, as an AbortError.
  const handleShare = () =>
    Share.share({ message }).catch(({ name }) => name !== 'AbortError' && copy(message, invite.link));

  return (
    <Sheet
      footer={
        <Button accent glyph={GLYPH.share} onPress={handleShare}>
          {invite.share}
        </Button>
      }
      title={invite.code}
    >
      <Text center mono selectable title>
        {spacedCode(code)}
      </Text>
      <Text caption center muted>
        {invite.text(formatMoment(expiresAt))}
      </Text>
      <QR label={invite.qr} value={link} />
      <Grid>
        <Button flex outlined small onPress={() => copy(code, invite.code)}>
          {invite.copyCode}
        </Button>
        <Button flex outlined small onPress={() => copy(link, invite.link)}>
          {invite.copyLink}
        </Button>
      </Grid>
    </Sheet>
  );
};

Invite.propTypes = {
  code: PropTypes.string.isRequired,
  expiresAt: PropTypes.number.isRequired,
  server: PropTypes.string.isRequired,
  onClose: PropTypes.func.isRequired,
};

export { Invite };
