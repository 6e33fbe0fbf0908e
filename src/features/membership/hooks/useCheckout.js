import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { api } from '../../../api/client';
import { useServerInfo } from '../../../api/useServerInfo';
import { showFailure, showToast } from '../../../components';
import { BillingError, chooseBilling } from '../billing';
import { describeStatus, membershipSummary } from '../wording';

/** Gets a receipt from the store, and has the server confirm it. */
export function useCheckout({ approves }) {
  const queryClient = useQueryClient();
  const { standIns } = useServerInfo();
  const billing = chooseBilling({ standIns, approves });
  const { data: status } = useQuery({
    queryKey: ['billing', standIns],
    queryFn: billing.status,
  });

  const confirmation = useMutation({
    mutationFn: async purchase =>
      (await api.post('/membership/confirm', purchase)).data.membership,
    async onSuccess(membership) {
      const queryKey = ['membership', membership.userId];
      await queryClient.cancelQueries({ queryKey });
      queryClient.setQueryData(queryKey, membership);
      queryClient.resetQueries({ queryKey: ['picks'] });
      showToast({
        title: membershipSummary(membership),
        message: describeStatus(membership).detail,
      });
    },
    // A retry sends the same receipt again: it must never buy twice.
    onError: (error, purchase) =>
      showFailure('Membership not confirmed', error, () =>
        confirmation.mutate(purchase),
      ),
  });

  const store = useMutation({
    mutationFn: getPurchase => getPurchase(),
    onSuccess: purchase => confirmation.mutate(purchase),
    onError(error) {
      if (!(error instanceof BillingError)) showFailure('Store error', error);
    },
  });

  async function findPurchase() {
    const purchase = await billing.restore();
    if (!purchase) throw new BillingError('There is no purchase to restore.');
    return purchase;
  }

  return {
    // Undefined until the server has said whether it has a stand-in store.
    isAvailable: standIns === undefined ? undefined : status?.available,
    isStandIn: Boolean(standIns),
    isBusy: store.isPending || confirmation.isPending,
    refusal: store.error instanceof BillingError ? store.error.message : null,
    buy: tierUsd => store.mutate(() => billing.purchase(tierUsd)),
    restore: () => store.mutate(findPurchase),
  };
}
