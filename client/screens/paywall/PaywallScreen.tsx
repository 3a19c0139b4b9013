import { useNavigation } from '@react-navigation/native';
import { useState, type ComponentProps, type ReactNode } from 'react';

import { ActionButton } from '@/components/controls/ActionButton';
import { OptionCard } from '@/components/controls/OptionCard';
import { Footnote, PageHeading } from '@/components/display/Headings';
import { Icon } from '@/components/display/Icon';
import { Banner } from '@/components/feedback/Banner';
import { DuskCard } from '@/components/feedback/DuskCard';
import { LoadPlaceholder } from '@/components/feedback/LoadPlaceholder';
import { Entrance } from '@/components/layout/Entrance';
import { NavigationBar } from '@/components/layout/NavigationBar';
import { Screen } from '@/components/layout/Screen';
import { Column } from '@/components/layout/Stack';
import { Surface } from '@/components/layout/Surface';
import { Emblem } from '@/components/rewards/Emblem';
import { palette } from '@/constants/theme';
import { usePlan } from '@/hooks/usePlan';

import { PremiumFeatures } from './PremiumFeatures';
import { usePaywall, type PaywallOutcome } from './usePaywall';
import { PERIOD_NAMES, useSubscriptionText } from './useSubscriptionText';

const HEADER = <NavigationBar title="Duskwell Premium" exit="close" />;

const OUTCOME_BANNERS: Record<PaywallOutcome, ComponentProps<typeof Banner>> = {
  cancelled: { tone: 'info', message: 'Purchase cancelled. You weren’t charged.' },
  purchaseFailed: {
    tone: 'error',
    message: 'The purchase didn’t finish. Try again, or restore it if you were charged.',
  },
  nothingToRestore: { tone: 'info', message: 'This store account has no active subscription.' },
  restoreFailed: { tone: 'error', message: 'The store didn’t answer. Check your connection.' },
};

export function PaywallScreen(): ReactNode {
  return usePlan() === 'premium' ? <SubscribedView /> : <OfferView />;
}

function SubscribedView(): ReactNode {
  const navigation = useNavigation();
  const subscriptionText = useSubscriptionText();
  return (
    <Screen
      header={HEADER}
      glowColor={palette.stardust}
      footer={<ActionButton label="Done" onPress={() => navigation.goBack()} />}
    >
      <Entrance>
        <Emblem color={palette.stardust}>
          <Icon name="sparkle" size={52} color={palette.stardust} />
        </Emblem>
        <PageHeading title="You have Premium" subtitle={subscriptionText ?? undefined} isCentered />
        <Surface>
          <PremiumFeatures />
        </Surface>
      </Entrance>
    </Screen>
  );
}

function OfferView(): ReactNode {
  const navigation = useNavigation();
  const paywall = usePaywall();
  const { offers, pendingRequest, outcome } = paywall;
  const [selectedId, setSelectedId] = useState<string | null>(null);
  const selectedOffer = offers?.find(({ id }) => id === selectedId) ?? offers?.[0];
  const isUnavailable = offers?.length === 0;

  const footer = isUnavailable ? (
    <ActionButton
      label="Carry on for free"
      variant="secondary"
      onPress={() => navigation.goBack()}
    />
  ) : (
    <>
      <Column>
        {outcome && <Banner {...OUTCOME_BANNERS[outcome]} />}
        <ActionButton
          label={pendingRequest === 'purchase' ? 'Waiting for the store' : 'Subscribe'}
          isBusy={pendingRequest === 'purchase'}
          isDisabled={!selectedOffer || pendingRequest === 'restore'}
          onPress={() => selectedOffer && paywall.purchase(selectedOffer)}
        />
      </Column>
      <ActionButton
        label="Restore a purchase"
        variant="plain"
        isBusy={pendingRequest === 'restore'}
        isDisabled={pendingRequest === 'purchase'}
        onPress={paywall.restore}
      />
    </>
  );

  return (
    <Screen header={HEADER} glowColor={palette.stardust} footer={footer}>
      <Entrance>
        <DuskCard title="Your whole sleep story" sceneHeight={112}>
          <PremiumFeatures />
        </DuskCard>
        {!offers && !paywall.haveOffersFailed && <LoadPlaceholder load={{ status: 'loading' }} />}
        {paywall.haveOffersFailed && (
          <Banner
            tone="error"
            icon="wifi-off"
            title="Prices didn’t load"
            message="Subscribing needs a connection."
            action={{ label: 'Try again', onPress: paywall.reloadOffers }}
          />
        )}
        {isUnavailable && (
          <Banner
            tone="info"
            title="Premium isn’t available yet"
            message="Every night you log is kept, so your full history will be there when it is."
          />
        )}
        {offers?.map((offer) => (
          <OptionCard
            key={offer.id}
            title={PERIOD_NAMES[offer.period]}
            description={`${offer.priceText} a ${offer.period}`}
            isSelected={offer === selectedOffer}
            onSelect={() => setSelectedId(offer.id)}
          />
        ))}
        {selectedOffer && (
          <Footnote>If Premium ends, your nights and your level are kept.</Footnote>
        )}
      </Entrance>
    </Screen>
  );
}
