import AppError from 'domain/AppError';
import createBilling from './createBilling';

const FREE = {premium: false, expiresAt: null};
const PREMIUM = {premium: true, expiresAt: 2000};

const createTestBilling = ({receipts = []} = {}) => {
  const account = {id: 'account-1', premium: false, premiumExpiresAt: null};
  const api = {
    getAccount: jest.fn(async () => account),
    submitPurchase: jest.fn(async () =>
      Object.assign(account, {premium: true, premiumExpiresAt: 2000}),
    ),
  };
  const nativeBilling = {
    getProducts: jest.fn(),
    purchaseProduct: jest.fn(async () => {
      receipts.push('receipt-1');
      return {status: 'purchased', receipt: 'receipt-1'};
    }),
    getReceipts: jest.fn(async () => receipts),
    restoreReceipts: async () => receipts,
  };
  return {
    api,
    nativeBilling,
    billing: createBilling({nativeBilling, api, store: 'appStore'}),
  };
};

const createError = code => new AppError(code, `Simulated ${code}`);

test("lists the plans in order with the store's prices", async () => {
  const {billing, nativeBilling} = createTestBilling();
  nativeBilling.getProducts.mockResolvedValue([
    {productId: 'app.foxleaf.premium.yearly', displayPrice: '29,99 €'},
    {productId: 'app.foxleaf.premium.monthly', displayPrice: '3,99 €'},
  ]);

  expect(await billing.getPlans()).toMatchObject([
    {id: 'monthly', displayPrice: '3,99 €'},
    {id: 'yearly', displayPrice: '29,99 €'},
  ]);
});

test('ties a purchase to the account', async () => {
  const {billing, nativeBilling} = createTestBilling();

  await billing.purchase('yearly');

  expect(nativeBilling.purchaseProduct).toHaveBeenCalledWith(
    'app.foxleaf.premium.yearly',
    'account-1',
  );
});

test('takes the entitlement of a purchase from the server', async () => {
  const {billing} = createTestBilling();

  expect(await billing.purchase('yearly')).toEqual({
    status: 'purchased',
    entitlement: PREMIUM,
  });
});

test('takes no payment while the server is unreachable', async () => {
  const {api, billing, nativeBilling} = createTestBilling();
  api.getAccount.mockRejectedValue(createError('serverUnreachable'));

  await expect(billing.purchase('yearly')).rejects.toHaveProperty(
    'code',
    'serverUnreachable',
  );

  expect(nativeBilling.purchaseProduct).not.toHaveBeenCalled();
});

test('reports a paid purchase as pending when verification is unavailable', async () => {
  const {api, billing} = createTestBilling();
  api.submitPurchase.mockRejectedValueOnce(createError('serverUnreachable'));

  expect(await billing.purchase('yearly')).toEqual({status: 'pending'});
});

test('verifies an unverified receipt on the next refresh', async () => {
  const {billing} = createTestBilling({receipts: ['receipt-1']});

  expect(await billing.getEntitlement()).toEqual(PREMIUM);
});

test("stays free when a refresh finds another account's receipt", async () => {
  const {api, billing} = createTestBilling({receipts: ['receipt-1']});
  api.submitPurchase.mockRejectedValue(
    createError('purchaseOwnedByAnotherAccount'),
  );

  expect(await billing.getEntitlement()).toEqual(FREE);
});

test("returns the server's entitlement when the store is unavailable", async () => {
  const {billing, nativeBilling} = createTestBilling();
  nativeBilling.getReceipts.mockRejectedValue(new Error('Store unavailable'));

  expect(await billing.getEntitlement()).toEqual(FREE);
});

test('asks the server to move a purchase on restore', async () => {
  const {api, billing} = createTestBilling({receipts: ['receipt-1']});

  await billing.restore();

  expect(api.submitPurchase).toHaveBeenCalledWith({
    store: 'appStore',
    receipt: 'receipt-1',
    isRestore: true,
  });
});

test('times out when the store does not list its products', async () => {
  jest.useFakeTimers();
  const {billing, nativeBilling} = createTestBilling();
  nativeBilling.getProducts.mockReturnValue(new Promise(() => {}));

  const request = billing.getPlans();
  jest.runAllTimers();

  await expect(request).rejects.toHaveProperty('code', 'storeTimeout');
});
