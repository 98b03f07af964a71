import type { DataExport } from '@/api/generated/api.schemas';
import { Button, QueryView, Screen, ScrollContent } from '@/components/common';
import { type Fact, FactList } from '@/components/trust/FactList';
import { IntroCard, IntroSkeleton } from '@/components/trust/IntroCard';
import { useDataExport, useRequestExport, useShareArchive } from '@/hooks/trust/useDataExport';
import { formatDate } from '@/utils/dates';
import { formatCount } from '@/utils/format';
import errorIllustration from '@assets/illustrations/error.webp';
import foldersIllustration from '@assets/illustrations/folders.webp';
import ordersIllustration from '@assets/illustrations/orders.webp';
import successIllustration from '@assets/illustrations/success.webp';

const BYTES_PER_MEGABYTE = 1_000_000;

const CONTENTS: Fact[] = [
  { icon: 'account-outline', title: 'Profile', description: 'Your details, settings, follows and taste' },
  { icon: 'image-multiple-outline', title: 'Photos and videos', description: 'Avatars, try-ons, garments and looks' },
  { icon: 'hanger', title: 'Wardrobe', description: 'Garments, outfits and plans' },
  { icon: 'comment-outline', title: 'Activity', description: 'Comments, likes, folders and alerts' },
  { icon: 'package-variant-closed', title: 'Orders and earnings', description: 'Purchases, returns and payouts' },
];

export function DataExportScreen() {
  const query = useDataExport();
  return (
    <Screen title="Download my data" footer={query.data !== undefined && <ExportActions dataExport={query.data} />}>
      <QueryView query={query} skeleton={<IntroSkeleton />}>
        {(dataExport) => (
          <ScrollContent onRefresh={query.refetch}>
            <IntroCard {...describeExport(dataExport)} />
            <FactList title="What's in your copy" facts={CONTENTS} />
          </ScrollContent>
        )}
      </QueryView>
    </Screen>
  );
}

function describeExport(dataExport: DataExport | null) {
  switch (dataExport?.status) {
    case undefined:
      return {
        illustration: foldersIllustration,
        title: 'Take it all with you',
        message: "We'll pack everything into one ZIP file that only you can download.",
      };
    case 'preparing':
      return {
        illustration: ordersIllustration,
        title: 'Packing your copy',
        message: "You can leave this screen. We'll let you know when it's ready.",
      };
    case 'ready':
      return {
        illustration: successIllustration,
        title: 'Your copy is ready',
        message: `Download it by ${formatDate(dataExport.expiresAt)}. It holds private photos, so keep it safe.`,
      };
    case 'failed':
      return {
        illustration: errorIllustration,
        title: "We couldn't pack your copy",
        message: 'Nothing has been lost. Please ask again.',
      };
  }
}

function ExportActions({ dataExport }: { dataExport: DataExport | null }) {
  const exportRequest = useRequestExport();
  const sharing = useShareArchive();
  const requestProps = { isLoading: exportRequest.isPending, onPress: exportRequest.mutate };

  if (dataExport?.status === 'preparing') return <Button label="Preparing" {...requestProps} isLoading />;
  if (!dataExport?.downloadUrl) return <Button label="Request my data" {...requestProps} />;

  const { downloadUrl, byteCount } = dataExport;
  return (
    <>
      <Button
        label={`Download (${formatCount(Math.ceil((byteCount ?? 0) / BYTES_PER_MEGABYTE))} MB)`}
        icon="tray-arrow-down"
        isLoading={sharing.isPending}
        onPress={() => sharing.mutate(downloadUrl)}
      />
      <Button label="Request a new copy" variant="text" size="small" {...requestProps} />
    </>
  );
}
