import AppError from 'domain/AppError';

const STORE_TIMEOUT_MS = 15000;
const PRODUCT_IDS = {
  monthly: 'app.foxleaf.premium.monthly',
  yearly: 'app.foxleaf.premium.yearly',
};
const MANAGEMENT_URLS = {
  appStore: 'https://apps.apple.com/account/subscriptions',
  playStore:
    'https://play.google.com/store/account/subscriptions?package=app.foxleaf',
};
const RECEIPT_REJECTION_CODES = [
  'invalidReceipt',
  'purchaseOwnedByAnotherAccount',
];

const throwStoreError = error => {
  throw new AppError('storeFailed', `The store failed: ${error.message}`);
};

/** For queries only: a call that shows the store's own interface can take any time. */
const awaitStoreQuery = query =>
  new Promise((resolve, reject) => {
    const timeoutId = setTimeout(
      () =>
        reject(
          new AppError(
            'storeTimeout',
            `The store did not answer in ${STORE_TIMEOUT_MS} ms`,
          ),
        ),
      STORE_TIMEOUT_MS,
    );
    query
      .catch(throwStoreError)
      .then(resolve, reject)
      .finally(() => clearTimeout(timeoutId));
  });

const toEntitlement = user => ({
  premium: user.premium,
  expiresAt: user.premiumExpiresAt,
});

/**
 * Creates the `billing` service. Premium comes only from the server, which
 * verifies each receipt. The store keeps receipts until then, so a purchase
 * survives a crash or an outage.
 *
 * @param {{store: 'appStore' | 'playStore'}} options
 */
const createBilling = ({nativeBilling, api, store}) => {
  const submitReceipts = async (receipts, {isRestore}) => {
    for (const receipt of receipts) {
      try {
        await api.submitPurchase({store, receipt, isRestore});
      } catch (error) {
        if (!RECEIPT_REJECTION_CODES.includes(error.code)) {
          throw error;
        }
      }
    }
    return toEntitlement(await api.getAccount());
  };

  const verifyPurchase = async receipt => {
    try {
      const user = await api.submitPurchase({store, receipt, isRestore: false});
      return {status: 'purchased', entitlement: toEntitlement(user)};
    } catch (error) {
      if (error.code === 'serverUnreachable') {
        return {status: 'pending'};
      }
      throw error;
    }
  };

  return {
    store,
    managementUrl: MANAGEMENT_URLS[store],

    getPlans: async () => {
      const products = await awaitStoreQuery(
        nativeBilling.getProducts(Object.values(PRODUCT_IDS)),
      );
      if (products.length === 0) {
        throw new AppError('storeFailed', 'getProducts returned no product');
      }
      return Object.entries(PRODUCT_IDS).flatMap(([id, productId]) =>
        products
          .filter(product => product.productId === productId)
          .map(({displayPrice, priceMicros, currencyCode}) => ({
            id,
            displayPrice,
            priceMicros,
            currencyCode,
          })),
      );
    },

    purchase: async planId => {
      const account = await api.getAccount();
      const {status, receipt} = await nativeBilling
        .purchaseProduct(PRODUCT_IDS[planId], account.id)
        .catch(throwStoreError);
      return status === 'purchased' ? verifyPurchase(receipt) : {status};
    },

    restore: async () =>
      submitReceipts(
        await nativeBilling.restoreReceipts().catch(throwStoreError),
        {isRestore: true},
      ),

    getEntitlement: async () => {
      const entitlement = toEntitlement(await api.getAccount());
      if (entitlement.premium) {
        return entitlement;
      }
      // An unavailable store must not hide the server's answer, such as a refund.
      const receipts = await awaitStoreQuery(nativeBilling.getReceipts()).catch(
        () => [],
      );
      return receipts.length > 0
        ? submitReceipts(receipts, {isRestore: false})
        : entitlement;
    },

    subscribeToPurchases: listener => {
      const subscription = nativeBilling.onReceiptsChanged(listener);
      return () => subscription.remove();
    },
  };
};

export default createBilling;
