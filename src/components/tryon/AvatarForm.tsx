import { type ReactNode, useEffect, useRef } from 'react';
import { Controller, useWatch } from 'react-hook-form';
import type { KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';

import type { Avatar } from '@/api/generated/api.schemas';
import { Button, Checkbox, FormScreen, FormTextField, Notice, PhotoSourceSheet, Pill, Text } from '@/components/common';
import { PrivacyNoticeButton } from '@/components/trust/PrivacyNoticeButton';
import { useDiscardConfirmation } from '@/hooks/common/useDiscardConfirmation';
import { useSheet } from '@/hooks/common/useSheet';
import { OWN_AVATAR_NAME, useAvatarForm } from '@/hooks/tryon/useAvatarForm';
import { MAX_AVATAR_NAME_LENGTH } from '@/hooks/tryon/useAvatars';

import { AvatarPhotoPreview } from './AvatarPhotoPreview';
import { PoseGuide } from './PoseGuide';

const PROCESSING_CONSENT_LABEL =
  'I agree to Twirl analysing the body shape in this photo to create try-on images. I can withdraw this in Settings.';

type Props = {
  /** Replaces the standard header. */
  header?: ReactNode;
  /** Called once the photo has been accepted. */
  onCreated: (avatar: Avatar) => void;
  secondaryAction?: { label: string; onPress: () => void };
};

/** A whole screen: the pose guide until there is a photo, then its preview with the name and consent. */
export function AvatarForm({ header, onCreated, secondaryAction }: Props) {
  const { form, setPhoto, submitForm, needsProcessingConsent, isSubmitted, processingCaption, rejectionMessage } =
    useAvatarForm(onCreated);
  const [photo, isSelf, name] = useWatch({ control: form.control, name: ['photo', 'isSelf', 'name'] });
  const photoSheet = useSheet();
  useDiscardConfirmation(!!photo && !isSubmitted);

  const scrollViewRef = useRef<KeyboardAwareScrollViewRef>(null);
  const { errors, submitCount } = form.formState;
  const footerError = rejectionMessage ?? errors.root?.message;
  const isConsentMissing = !!(errors.consentGiven ?? errors.agreesToProcessing);

  // On a small screen the checkboxes are below the visible part of the form.
  useEffect(() => {
    if (isConsentMissing) scrollViewRef.current?.scrollToEnd();
  }, [isConsentMissing, submitCount]);

  function setIsSelf(value: boolean) {
    form.setValue('isSelf', value);
    form.clearErrors();
    if (name === '' || name === OWN_AVATAR_NAME) form.setValue('name', value ? OWN_AVATAR_NAME : '');
  }

  function renderCheckbox(fieldName: 'consentGiven' | 'agreesToProcessing', label: string) {
    return (
      <Controller
        control={form.control}
        name={fieldName}
        render={({ field, fieldState }) => (
          <Checkbox label={label} error={fieldState.error?.message} value={field.value} onChange={field.onChange} />
        )}
      />
    );
  }

  const footer = (
    <>
      {!!footerError && <Notice tone="danger" message={footerError} />}
      {photo && !rejectionMessage ? (
        <Button label="Save avatar" isLoading={!!processingCaption} onPress={submitForm} />
      ) : (
        <Button label={photo ? 'Try another photo' : 'Add a photo'} icon="camera-outline" onPress={photoSheet.open} />
      )}
      {secondaryAction && <Button {...secondaryAction} variant="text" size="small" />}
    </>
  );

  return (
    <FormScreen title="New avatar" header={header} footer={footer} scrollViewRef={scrollViewRef}>
      {photo ? (
        <>
          <AvatarPhotoPreview uri={photo.uri} processingCaption={processingCaption} onChange={photoSheet.open}>
            <Text variant="secondary" weight="semibold">
              Who is this?
            </Text>
            <Pill label="It's me" isSelected={isSelf} onPress={() => setIsSelf(true)} />
            <Pill label="Someone else" isSelected={!isSelf} onPress={() => setIsSelf(false)} />
          </AvatarPhotoPreview>
          <FormTextField
            control={form.control}
            name="name"
            label="Name"
            placeholder="A name you'll recognise"
            autoCapitalize="words"
            maxLength={MAX_AVATAR_NAME_LENGTH}
          />
          {!isSelf &&
            renderCheckbox(
              'consentGiven',
              'This person is an adult and has agreed to me using their photo for try-on.',
            )}
          {needsProcessingConsent && renderCheckbox('agreesToProcessing', PROCESSING_CONSENT_LABEL)}
          <PrivacyNoticeButton label="How we look after your photos" />
        </>
      ) : (
        <PoseGuide />
      )}
      <PhotoSourceSheet
        {...photoSheet.props}
        title="Add a full-body photo"
        cameraHint="Fit the whole body in the frame, from head to feet."
        onPick={(photos) => photos.forEach(setPhoto)}
      />
    </FormScreen>
  );
}
