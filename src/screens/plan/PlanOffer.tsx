import CloudOff from 'lucide-react-native/icons/cloud-off';
import { useState, type ReactElement } from 'react';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Notice } from '../../components/Notice';
import { PageTitle } from '../../components/PageTitle';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { Section } from '../../components/Section';
import type { PlanOperation } from '../../store/plan/slice';
import { OutcomeMessage, type Outcome } from './OutcomeMessage';
import { PlanBenefits } from './PlanBenefits';
import { PlanLinks } from './PlanLinks';
import { ProductOptions, ProductOptionsSkeleton } from './ProductOptions';
import { formatPrice } from './productText';
import { useFormatDate } from './useFormatDate';
import { useOffer } from './useOffer';

const RENEWAL_TERMS =
  'The Quietline plan is charged to your Apple Account. It renews at the same price unless you cancel at least 24 hours before the period ends.';

interface PlanOfferProps {
  /** The end of an earlier plan. */
  expiredAt?: number;
  operation: PlanOperation | null;
  outcome?: Outcome;
  onBuy(productId: string): void;
  onRestore(): void;
}

export function PlanOffer({ expiredAt, operation, outcome, onBuy, onRestore }: PlanOfferProps): ReactElement {
  const formatDate = useFormatDate();
  const { offer, reloadOffer } = useOffer();
  const [chosenId, setChosenId] = useState<string>();
  const products = offer.status === 'loaded' ? offer.products : [];
  const product = products.find(({ id }) => id === chosenId) ?? products[0];
  const buyLabel = product ? `Subscribe for ${formatPrice(product)}` : 'Subscribe';

  const footer = (
    <>
      {outcome && <OutcomeMessage outcome={outcome} />}
      {offer.status === 'unavailable' ? (
        <Button label="Try again" onPress={reloadOffer} />
      ) : (
        <Button
          label={operation === 'buying' ? 'Subscribing…' : buyLabel}
          isBusy={operation === 'buying'}
          disabled={!product || operation !== null}
          onPress={() => product && onBuy(product.id)}
        />
      )}
      <AppText variant="caption" align="center" maxScale={1.3}>
        Renews until you cancel in Settings.
      </AppText>
      <PlanLinks
        restore={{
          label: operation === 'restoring' ? 'Restoring…' : 'Restore',
          disabled: operation !== null,
          onPress: onRestore,
        }}
      />
    </>
  );

  return (
    <Screen header={<ScreenHeader dismissKind="close" />} footer={footer}>
      {expiredAt === undefined ? (
        <PageTitle
          title={'Let your rules\nhold the line'}
          subtitle="The launcher and the filters stay free."
        />
      ) : (
        <PageTitle
          title="Your plan has ended"
          subtitle={`It ran out on ${formatDate(expiredAt)}. Your rules are kept, and start again with the plan.`}
        />
      )}
      {offer.status === 'unavailable' && (
        <Notice
          tone="warning"
          icon={CloudOff}
          title="Prices didn’t load"
          message="The App Store can’t be reached. Check your connection, then try again."
        />
      )}
      <PlanBenefits />
      {offer.status === 'loading' && <ProductOptionsSkeleton />}
      {offer.status === 'loaded' && (
        <Section footnote={RENEWAL_TERMS}>
          <ProductOptions
            products={products}
            selectedId={product?.id}
            disabled={operation !== null}
            onSelect={setChosenId}
          />
        </Section>
      )}
    </Screen>
  );
}
