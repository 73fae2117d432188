import {NativeModules} from 'react-native';

const MONTHLY = {id: 'platebook.pro.monthly', displayPrice: '£4.99'};
const YEARLY = {id: 'platebook.pro.yearly', displayPrice: '£39.99'};

const nativeModule = {
  getProducts: jest.fn(),
  syncPurchases: jest.fn(),
  getActiveSubscriptions: jest.fn(),
};
NativeModules.StoreBilling = nativeModule;
// Loaded after the native module exists, because the spec looks it up on import.
const {deviceBilling} = jest.requireActual('../../src/device/deviceBilling');

beforeEach(() => {
  nativeModule.getProducts.mockResolvedValue([YEARLY, MONTHLY]);
  nativeModule.getActiveSubscriptions.mockResolvedValue([]);
});

test('lists the monthly product first, whatever the order of the store', async () => {
  expect(await deviceBilling.getProducts()).toEqual([MONTHLY, YEARLY]);
});

test('reports no entitlement if a reachable store has no subscription', async () => {
  expect(await deviceBilling.currentEntitlement()).toEqual({
    isPro: false,
    productId: null,
    expiresAt: null,
  });
});

test('rejects if the store is unreachable and its cache has no subscription', async () => {
  nativeModule.getProducts.mockRejectedValue(new Error('Network error'));

  await expect(deviceBilling.currentEntitlement()).rejects.toThrow(
    'Network error',
  );
});

test('treats a store that returns no products as unreachable', async () => {
  nativeModule.getProducts.mockResolvedValue([]);

  await expect(deviceBilling.currentEntitlement()).rejects.toThrow(
    'The store returned none',
  );
});

test('reports a cached subscription while the store is unreachable', async () => {
  nativeModule.getProducts.mockRejectedValue(new Error('Network error'));
  nativeModule.getActiveSubscriptions.mockResolvedValue([
    {productId: YEARLY.id},
  ]);

  expect(await deviceBilling.currentEntitlement()).toEqual({
    isPro: true,
    productId: YEARLY.id,
    expiresAt: null,
  });
});

test('restores a subscription that appears only after synchronization', async () => {
  const subscription = {productId: MONTHLY.id, expiresAt: 1_800_000_000_000};
  nativeModule.syncPurchases.mockImplementation(async () => {
    nativeModule.getActiveSubscriptions.mockResolvedValue([subscription]);
  });

  expect(await deviceBilling.restore()).toEqual({isPro: true, ...subscription});
});
