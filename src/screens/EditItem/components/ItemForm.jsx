import PropTypes from 'prop-types';
import React, { useCallback, useState } from 'react';

import { About } from './About';
import { Audience } from './Audience';
import { FieldEditor } from './FieldEditor';
import { FieldTools } from './FieldTools';
import { Banner, Button, Field, FormCard, Screen, Text } from '../../../components';
import { AttachmentsField } from '../../../components/AttachmentsField';
import { GLYPH } from '../../../modules/icons';
import { templateOf } from '../../../modules/items';
import { TEXT } from '../../../modules/strings';
import { useDraft } from '../modules/useDraft';
import { useSave } from '../modules/useSave';

const ItemForm = ({ opened }) => {
  const state = useDraft(opened);
  // The text inputs, by the place that a problem names.
  const [inputs] = useState(() => new Map());
  const { failure, problems, save } = useSave(state, (place) => inputs.get(place)?.focus());

  const { draft, setDraft } = state;
  const { category, files, form, id, isNew } = draft;
  const template = templateOf(form.template);
  const words = TEXT.vault.form;

  const update = useCallback((change) => setDraft((old) => ({ ...old, form: change(old.form) })), [setDraft]);
  const setter = (name) => (value) => update((old) => ({ ...old, [name]: value }));
  const register = (place) => (input) => {
    inputs.set(place, input);
  };
  const about = <About error={problems.about} ref={register('about')} value={form.about} onChange={setter('about')} />;

  return (
    <Screen
      footer={
        <>
          {failure && (
            <Text caption center error role="alert">
              {words.unsaved(failure)}
            </Text>
          )}
          <Button accent onPress={save}>
            {TEXT.common.save}
          </Button>
        </>
      }
      title={isNew ? template.name : words.editTitle}
    >
      {opened.resumed && <Banner glyph={GLYPH.restore} text={words.draftBack} />}
      <FormCard>
        <Field
          autoFocus={!opened.form.title}
          enterKeyHint="next"
          error={problems.title}
          label={words.title}
          placeholder={words.example(template.example)}
          ref={register('title')}
          value={form.title}
          onChange={setter('title')}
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
        <Field
          error={problems.notes}
          label={TEXT.vault.notes}
          multiline
          ref={register('notes')}
          value={form.notes}
          onChange={setter('notes')}
        />
        {!template.personal && about}
      </FormCard>
      <AttachmentsField item={id} value={files} onChange={(value) => setDraft((old) => ({ ...old, files: value }))} />
      {template.invitesPhoto && isNew && !files.length && (
        <Text caption muted>
          {words.photo}
        </Text>
      )}
      <Audience
        category={category}
        id={id}
        onChange={isNew ? (value) => setDraft((old) => ({ ...old, category: value })) : undefined}
      />
    </Screen>
  );
};

ItemForm.propTypes = { opened: PropTypes.object.isRequired };

export { ItemForm };
