/** Stands in for ActivityKit. An activity has `props`, `staleAtMs` and, once ended, `dismissal`. */
export const activityKit = { isEnabled: true, layoutSource: null, activities: [] };

export function resetActivityKit() {
  activityKit.isEnabled = true;
  activityKit.activities = [];
}

export class NativeActivity {
  async update(propsJson, staleAtMs) {
    this.props = JSON.parse(propsJson);
    this.staleAtMs = staleAtMs;
  }

  async end(dismissal) {
    this.dismissal = dismissal;
  }
}

class LiveActivityFactory {
  constructor(name, layoutSource) {
    activityKit.layoutSource = layoutSource;
  }

  start(propsJson, url, staleAtMs) {
    if (!activityKit.isEnabled) {
      throw new Error('Live Activities are not supported.');
    }
    const activity = new NativeActivity();
    activity.update(propsJson, staleAtMs);
    activityKit.activities.push(activity);
    return activity;
  }

  getInstances() {
    return activityKit.activities.filter((activity) => activity.dismissal === undefined);
  }
}

/** The native module under the real JavaScript of expo-widgets. */
export const nativeWidgets = { LiveActivityFactory };
