import {BILLING_OUTCOMES} from '../billing/createBilling';
import useStoreState from '../preview/useStoreState';
import {ButtonRow, Section, Select} from './controls';

const SIGN_IN_OUTCOMES = ['success', 'cancelled', 'failed'];

const OutcomeSelect = ({label, store, outcomes}) => (
  <Select
    label={label}
    value={useStoreState(store).outcome}
    options={outcomes.map(outcome => [outcome, outcome])}
    onChange={outcome => store.setState({outcome})}
  />
);

const AccountSection = ({phone: {billing, identity}}) => {
  const {expiresAt, pendingPlanId} = useStoreState(billing);

  return (
    <Section title="Apple and Google">
      <OutcomeSelect
        label="Sign-in result"
        store={identity}
        outcomes={SIGN_IN_OUTCOMES}
      />
      <OutcomeSelect
        label="Purchase result"
        store={billing}
        outcomes={BILLING_OUTCOMES}
      />
      <ButtonRow
        actions={{
          ...(pendingPlanId && {
            'Approve purchase': billing.approvePendingPurchase,
          }),
          ...(expiresAt && {Refund: billing.refundPurchase}),
        }}
      />
    </Section>
  );
};

export default AccountSection;
