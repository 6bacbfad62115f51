import { createSlice } from '@reduxjs/toolkit';

/** What is true of this launch only. It is not persisted. */
export const sessionSlice = createSlice({
  name: 'session',
  initialState: {
    foregroundSinceMs: null,
    isSubscriber: false,
    alertPermission: 'undetermined',
    failingServices: { alerts: false, alarm: false, companion: false },
  },
  reducers: {
    appForegrounded: {
      prepare: () => ({ payload: { nowMs: Date.now() } }),
      reducer(session, { payload }) {
        session.foregroundSinceMs = payload.nowMs;
      },
    },
    appBackgrounded(session) {
      session.foregroundSinceMs = null;
    },
    subscriberStatusChanged(session, { payload: isSubscriber }) {
      session.isSubscriber = isSubscriber;
    },
    alertPermissionReceived(session, { payload: permission }) {
      session.alertPermission = permission;
    },
    serviceHealthReported(session, { payload: { serviceName, isFailing } }) {
      session.failingServices[serviceName] = isFailing;
    },
  },
});

export const {
  appForegrounded,
  appBackgrounded,
  subscriberStatusChanged,
  alertPermissionReceived,
  serviceHealthReported,
} = sessionSlice.actions;

export function selectForegroundSinceMs(state) {
  return state.session.foregroundSinceMs;
}

export function selectIsForeground(state) {
  return state.session.foregroundSinceMs !== null;
}

export function selectIsSubscriber(state) {
  return state.session.isSubscriber;
}

export function selectAlertPermission(state) {
  return state.session.alertPermission;
}

export function selectFailingServices(state) {
  return state.session.failingServices;
}

export function reportServiceHealth(serviceName, isFailing) {
  return (dispatch, getState) => {
    if (selectFailingServices(getState())[serviceName] !== isFailing) {
      dispatch(serviceHealthReported({ serviceName, isFailing }));
    }
  };
}
