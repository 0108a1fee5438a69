import * as SecureStore from "expo-secure-store";

import { createCommunityAdapters } from "@/platform/community/createCommunityAdapters";

import { createSimulatedSystem } from "../../dev/simulator/simulatedSystem";

jest.mock("expo-secure-store", () => ({
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 1,
  getItemAsync: jest.fn(async () => "{}"),
  setItemAsync: jest.fn(),
  deleteItemAsync: jest.fn(),
}));

const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

beforeEach(() => jest.clearAllMocks());

it("does not touch the secure store when it is created", () => {
  createCommunityAdapters(createSimulatedSystem());
  expect(SecureStore.getItemAsync).not.toHaveBeenCalled();
});

it("keeps the session under one key that stays on this device", async () => {
  const { sessionStore } = createCommunityAdapters(createSimulatedSystem());
  await sessionStore.writeSession("{}");
  await sessionStore.readSession();
  await sessionStore.deleteSession();

  expect(SecureStore.setItemAsync).toHaveBeenCalledWith("communitySession", "{}", OPTIONS);
  expect(SecureStore.getItemAsync).toHaveBeenCalledWith("communitySession", OPTIONS);
  expect(SecureStore.deleteItemAsync).toHaveBeenCalledWith("communitySession", OPTIONS);
});
