import { createSlice } from '@reduxjs/toolkit';
import { boolean, number, object, string } from 'yup';

export const entitlementSchema = object({
  active: boolean().required(),
  productId: string().nullable(),
  expiresAt: number().nullable(),
  checkedAt: number().required(),
}).required();

/** The store's last answer. */
export const entitlementSlice = createSlice({
  name: 'entitlement',
  initialState: { active: false, productId: null, expiresAt: null, checkedAt: 0 },
  reducers: {
    entitlementReceived: (_, { payload: entitlement }) => entitlement,
  },
});

export const { entitlementReceived } = entitlementSlice.actions;

export function selectEntitlement(state) {
  return state.entitlement;
}
