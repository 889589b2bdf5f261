import PropTypes from 'prop-types';
import React, { useCallback, useMemo, useState } from 'react';

import { About } from './About';
import { Audience } from './Audience';
import { FieldEditor } from './FieldEditor';
import { FieldTools } from './FieldTools';
import { SaveBar } from './SaveBar';
import { Banner, Field, FormCard, Screen, Text } from '../../../components';
import { AttachmentsField } from '../../../components/AttachmentsField';
import { GLYPH } from '../../../modules/icons';
import { itemProblems, templateOf } from '../../../modules/items';
import { TEXT } from '../../../modules/strings';
import { useDraft } from '../modules/useDraft';

const ItemForm = ({ opened }) => {
  const editing = useDraft(opened);
  // The text inputs, by the place that a problem names.
  const [inputs] = useState(() => new Map());
  // Problems show from the first try at saving, and go as they are put right.
  const [tried, setTried] = useState(false);

  const { data, draft, setDraft } = editing;
  const { category, files, form, id, isNew } = draft;
  const problems = tried ? itemProblems(data) : {};
  const template = templateOf(form.template);
  const words = TEXT.vault.form;

  // These keep their identity, so a keystroke leaves the parts of the form that it does not change alone.
  const update = useCallback((change) => setDraft((old) => ({ ...old, form: change(old.form) })), [setDraft]);
  const handleFiles = useCallback((value) => setDraft((old) => ({ ...old, files: value })), [setDraft]);
  const handleCategory = useCallback((value) => setDraft((old) => ({ ...old, category: value })), [setDraft]);
  const wiring = useMemo(() => {
    const wire = (name) => ({
      ref: (input) => void inputs.set(name, input),
      onChange: (value) => update((old) => ({ ...old, [name]: value })),
    });

    return { about: wire('about'), notes: wire('notes'), title: wire('title') };
  }, [inputs, update]);

  const handleProblem = (place) => {
    setTried(true);
    inputs.get(place)?.focus();
  };

  const about = <About {...wiring.about} error={problems.about} value={form.about} />;

  return (
    <Screen
      footer={<SaveBar editing={editing} problems={problems} onProblem={handleProblem} />}
      title={isNew ? template.name : words.editTitle}
    >
      {opened.resumed && <Banner glyph={GLYPH.restore} text={words.draftBack} />}
      <FormCard>
        <Field
          {...wiring.title}
          autoFocus={!opened.form.title}
          enterKeyHint="next"
          error={problems.title}
          label={words.title}
          placeholder={words.example(template.example)}
          value={form.title}
          onSubmit={() => inputs.get(`field:${form.fields[0]?.key}`)?.focus()}
        />
        {template.personal && about}
        {form.fields.map((field, index) => (
          <FieldEditor
            error={problems[`field:${field.key}`]}
            field={field}
            first={index === 0}
            inputs={inputs}
            key={field.key}
            next={form.fields[index + 1]?.key}
            template={form.template}
            update={update}
          />
        ))}
      </FormCard>
      <FieldTools form={form} update={update} />
      <FormCard>
        <Field {...wiring.notes} error={problems.notes} label={TEXT.vault.notes} multiline value={form.notes} />
        {!template.personal && about}
      </FormCard>
      <AttachmentsField item={id} value={files} onChange={handleFiles} />
      {template.invitesPhoto && isNew && !files.length && (
        <Text caption muted>
          {words.photo}
        </Text>
      )}
      <Audience category={category} id={id} onChange={isNew ? handleCategory : undefined} />
    </Screen>
  );
};

ItemForm.propTypes = { opened: PropTypes.object.isRequired };

export { ItemForm };
