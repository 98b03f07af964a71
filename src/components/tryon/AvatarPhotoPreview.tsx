import type { ReactNode } from 'react';

import { Badge, Column, Row, Touchable } from '@/components/common';

import { AvatarPhoto } from './AvatarPhoto';

type Props = {
  uri: string;
  processingCaption?: string;
  onChange: () => void;
  /** Shown beside the photo. */
  children: ReactNode;
};

export function AvatarPhotoPreview({ uri, processingCaption, onChange, children }: Props) {
  return (
    <Row gap="lg">
      <Column flex={1}>
        <Touchable
          accessibilityLabel={processingCaption ?? 'Change photo'}
          disabled={!!processingCaption}
          onPress={onChange}
        >
          <AvatarPhoto url={uri} processingCaption={processingCaption}>
            <Badge label="Change" icon="camera-outline" tone="overlay" />
          </AvatarPhoto>
        </Touchable>
      </Column>
      <Column flex={1} gap="xs">
        {children}
      </Column>
    </Row>
  );
}
