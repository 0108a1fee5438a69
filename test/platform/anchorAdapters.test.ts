import { existsSync } from "node:fs";
import path from "node:path";

import * as Audio from "expo-audio";
import * as Notifications from "expo-notifications";

import { createAnchorAdapters } from "@/platform/alarm/createAnchorAdapters";

jest.mock("expo-audio", () => ({
  setAudioModeAsync: jest.fn(),
  createAudioPlayer: jest.fn(() => ({
    play: jest.fn(),
    pause: jest.fn(),
    remove: jest.fn(),
    release: jest.fn(),
  })),
}));
jest.mock("expo-notifications", () => ({
  ...jest.requireActual("expo-notifications/build/Notifications.types"),
  ...jest.requireActual("expo-notifications/build/NotificationChannelManager.types"),
  setNotificationHandler: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  cancelScheduledNotificationAsync: jest.fn(),
  dismissNotificationAsync: jest.fn(),
}));

const MESSAGE = { title: "GPS lost", body: "Check your position." };

function getRequests() {
  return jest.mocked(Notifications.scheduleNotificationAsync).mock.calls.map(([request]) => request);
}

function getPlayers() {
  return jest.mocked(Audio.createAudioPlayer).mock.results.map((result) => result.value);
}

beforeEach(() => jest.clearAllMocks());

describe("notifications", () => {
  it("sound in the foreground", async () => {
    createAnchorAdapters();

    const [handler] = jest.mocked(Notifications.setNotificationHandler).mock.calls[0];
    expect(await handler.handleNotification(null)).toMatchObject({
      shouldPlaySound: true,
      shouldShowList: true,
    });
  });

  it("use a channel with alarm audio usage and vibration", async () => {
    await createAnchorAdapters().alarmOutput.postNotification(MESSAGE);

    const [channelId, channel] = jest.mocked(Notifications.setNotificationChannelAsync).mock.calls[0];
    expect(channel).toMatchObject({
      importance: Notifications.AndroidImportance.MAX,
      audioAttributes: { usage: Notifications.AndroidAudioUsage.ALARM },
      enableVibrate: true,
    });
    expect(getRequests()).toMatchObject([
      { content: { ...MESSAGE, interruptionLevel: "timeSensitive" }, trigger: { channelId } },
    ]);
  });

  it("name sound files that exist", async () => {
    const { alarmOutput } = createAnchorAdapters();
    await alarmOutput.postNotification(MESSAGE);
    await alarmOutput.scheduleNotification(MESSAGE, 125);

    const soundPaths = getRequests().map(({ content }) => path.join("assets/sounds", String(content.sound)));
    expect(soundPaths.map(existsSync)).toEqual([true, true, true]);
  });

  it("are scheduled once at the delay, then repeatedly at an interval that iOS accepts", async () => {
    await createAnchorAdapters().alarmOutput.scheduleNotification(MESSAGE, 10);

    expect(getRequests().map((request) => request.trigger)).toMatchObject([
      { type: "timeInterval", seconds: 10, repeats: false },
      { type: "timeInterval", seconds: 60, repeats: true },
    ]);
  });

  it("are cancelled by the identifiers that every reschedule reuses", async () => {
    const { alarmOutput } = createAnchorAdapters();
    await alarmOutput.scheduleNotification(MESSAGE, 125);
    await alarmOutput.scheduleNotification(MESSAGE, 125);

    await alarmOutput.cancelScheduledNotification();

    const cancelledIds = jest.mocked(Notifications.cancelScheduledNotificationAsync).mock.calls.flat();
    expect(cancelledIds).toEqual([...new Set(getRequests().map((request) => request.identifier))]);
  });

  it("are dismissed whether posted or scheduled", async () => {
    const { alarmOutput } = createAnchorAdapters();
    await alarmOutput.postNotification(MESSAGE);
    await alarmOutput.scheduleNotification(MESSAGE, 125);

    await alarmOutput.dismissNotifications();

    const dismissedIds = jest.mocked(Notifications.dismissNotificationAsync).mock.calls.flat();
    expect(dismissedIds).toEqual(getRequests().map((request) => request.identifier));
  });
});

describe("the tone", () => {
  it("plays when silenced and in the background", async () => {
    await createAnchorAdapters().alarmOutput.playTone({ loop: true });

    expect(Audio.setAudioModeAsync).toHaveBeenCalledWith({
      playsInSilentMode: true,
      shouldPlayInBackground: true,
      interruptionMode: "mixWithOthers",
    });
  });

  it("resumes a looping player instead of adding a second one", async () => {
    const { alarmOutput } = createAnchorAdapters();

    await alarmOutput.playTone({ loop: true });
    await alarmOutput.playTone({ loop: true });

    expect(getPlayers().map((player) => player.play.mock.calls.length)).toEqual([2]);
  });

  it("starts a new player after a test that played to the end", async () => {
    const { alarmOutput } = createAnchorAdapters();

    await alarmOutput.playTone({ loop: false });
    await alarmOutput.playTone({ loop: true });

    expect(getPlayers().map((player) => player.loop)).toEqual([false, true]);
  });

  it("keeps the audio session active, so that stopping one player cannot silence the next", async () => {
    await createAnchorAdapters().alarmOutput.playTone({ loop: false });

    expect(Audio.createAudioPlayer).toHaveBeenCalledWith(expect.anything(), { keepAudioSessionActive: true });
  });

  it("frees the player when stopped", async () => {
    const { alarmOutput } = createAnchorAdapters();
    await alarmOutput.playTone({ loop: true });

    await alarmOutput.stopTone();

    expect(getPlayers()[0].pause).toHaveBeenCalled();
    expect(getPlayers()[0].release).toHaveBeenCalled();
  });
});
