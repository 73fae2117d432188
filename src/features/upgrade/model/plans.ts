import type {ProductId} from '@/shared/services/billing';

export const PLANS: Record<ProductId, {name: string; period: string}> = {
  'platebook.pro.monthly': {name: 'Monthly', period: 'month'},
  'platebook.pro.yearly': {name: 'Yearly', period: 'year'},
};
