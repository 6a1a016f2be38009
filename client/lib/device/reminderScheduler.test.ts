import notifee, { AlarmType, AuthorizationStatus, TriggerType } from "@notifee/react-native";
import { Platform } from "react-native";

import { createReminderScheduler } from "./reminderScheduler";

jest.mock("@notifee/react-native", () => {
  const { NativeModules } = jest.requireActual("react-native");
  NativeModules.NotifeeApiModule = { addListener() {}, removeListeners() {} };
  return jest.requireActual("@notifee/react-native");
});

const REMINDER = { id: "due-2099-04-10", fireAt: new Date("2099-04-10T09:00:00Z") };
const scheduler = createReminderScheduler();

/** Notifee's JavaScript layer runs unmocked, so its validation applies to every call. */
const nativeModule = Object.assign(
  jest.requireActual("react-native").NativeModules.NotifeeApiModule,
  {
    ANDROID_API_LEVEL: 34,
    getNotificationSettings: jest.fn(),
    requestPermission: jest.fn(),
    isChannelCreated: jest.fn(),
    createChannel: jest.fn(),
    createTriggerNotification: jest.fn(),
    getTriggerNotifications: jest.fn(),
    cancelDisplayedNotifications: jest.fn(),
    cancelAllNotifications: jest.fn(),
  },
);

function setAuthorizationStatus(authorizationStatus: AuthorizationStatus) {
  nativeModule.getNotificationSettings.mockResolvedValue({ authorizationStatus });
  nativeModule.requestPermission.mockResolvedValue({ authorizationStatus });
}

beforeEach(() => {
  jest.clearAllMocks();
  const channelIds = new Set<string>();
  nativeModule.createChannel.mockImplementation(async ({ id }: { id: string }) =>
    channelIds.add(id),
  );
  nativeModule.isChannelCreated.mockImplementation(async (id: string) => channelIds.has(id));
  nativeModule.createTriggerNotification.mockResolvedValue(undefined);
});

describe("getPermission", () => {
  it.each([
    [AuthorizationStatus.NOT_DETERMINED, "undetermined"],
    [AuthorizationStatus.AUTHORIZED, "granted"],
    [AuthorizationStatus.PROVISIONAL, "granted"],
  ])("maps authorizationStatus=%i to %s", async (authorizationStatus, expectedStatus) => {
    setAuthorizationStatus(authorizationStatus);

    expect(await scheduler.getPermission()).toBe(expectedStatus);
  });

  it("treats DENIED before any request as undetermined on Android only", async () => {
    setAuthorizationStatus(AuthorizationStatus.DENIED);

    expect(await scheduler.getPermission()).toBe(
      Platform.select({ ios: "denied", android: "undetermined" }),
    );
  });

  it("is denied at the launch after a refusal", async () => {
    setAuthorizationStatus(AuthorizationStatus.DENIED);
    await scheduler.requestPermission();

    expect(await createReminderScheduler().getPermission()).toBe("denied");
  });
});

it.each([
  [AuthorizationStatus.AUTHORIZED, "granted"],
  [AuthorizationStatus.DENIED, "denied"],
])(
  "maps a request with authorizationStatus=%i to %s",
  async (authorizationStatus, expectedStatus) => {
    setAuthorizationStatus(authorizationStatus);

    expect(await scheduler.requestPermission()).toBe(expectedStatus);
  },
);

describe("scheduleReminder", () => {
  async function getScheduledArguments() {
    const createTriggerNotification = jest.spyOn(notifee, "createTriggerNotification");
    await scheduler.scheduleReminder(REMINDER);
    const [notification, trigger] = createTriggerNotification.mock.calls[0];
    return { notification, trigger };
  }

  it("sets an inexact alarm at fireAt", async () => {
    expect((await getScheduledArguments()).trigger).toEqual({
      type: TriggerType.TIMESTAMP,
      timestamp: REMINDER.fireAt.getTime(),
      alarmManager: { type: AlarmType.SET_AND_ALLOW_WHILE_IDLE },
    });
  });

  it("keeps the id, with text that names no spot", async () => {
    expect((await getScheduledArguments()).notification).toMatchObject({
      id: REMINDER.id,
      title: "Time for a follow-up photo",
      body: "Open Dapple to see what is due.",
    });
  });

  it("opens the app on a tap", async () => {
    const { notification } = await getScheduledArguments();

    expect(notification.android?.pressAction).toEqual({ id: "default" });
  });

  it("posts to a channel that exists", async () => {
    const { notification } = await getScheduledArguments();

    expect(await notifee.isChannelCreated(notification.android!.channelId!)).toBe(true);
  });

  it("rejects a fireAt in the past", async () => {
    const reminder = { ...REMINDER, fireAt: new Date(0) };

    await expect(scheduler.scheduleReminder(reminder)).rejects.toThrow("must be in the future");
  });
});

it("lists the reminders that were scheduled", async () => {
  await scheduler.scheduleReminder(REMINDER);
  const [notification, trigger] = nativeModule.createTriggerNotification.mock.calls[0];
  nativeModule.getTriggerNotifications.mockResolvedValue([{ notification, trigger }]);

  expect(await scheduler.listReminders()).toEqual([REMINDER]);
});

it("cancels the pending and the displayed notification with an id", async () => {
  const cancelNotification = jest.spyOn(notifee, "cancelNotification").mockResolvedValue();

  await scheduler.cancelReminder(REMINDER.id);

  expect(cancelNotification).toHaveBeenCalledWith(REMINDER.id);
});

it("dismisses displayed notifications without cancelling pending ones", async () => {
  await scheduler.dismissDisplayedReminders();

  expect(nativeModule.cancelDisplayedNotifications).toHaveBeenCalledTimes(1);
  expect(nativeModule.cancelAllNotifications).not.toHaveBeenCalled();
});

it("cancels all notifications", async () => {
  await scheduler.cancelAllReminders();

  expect(nativeModule.cancelAllNotifications).toHaveBeenCalledTimes(1);
});
