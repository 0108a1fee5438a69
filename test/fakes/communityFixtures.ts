import type { PointFixture } from "./fakeCommunityServer";

export const MARINA: PointFixture = {
  id: "marina-1",
  type: "marina",
  name: "Test Marina",
  summary: "Fuel and bait",
  lat: 28.2,
  lon: -81.4,
};

export const HAZARD: PointFixture = {
  id: "hazard-1",
  type: "hazard",
  name: "Test Pilings",
  summary: "Pilings under the surface",
  lat: 28.21,
  lon: -81.41,
};
