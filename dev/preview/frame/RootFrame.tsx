import "./frame.css";

import type { ComponentType, ReactElement, ReactNode } from "react";
import { createPortal } from "react-dom";
import { SafeAreaInsetsContext } from "react-native-safe-area-context";

import { useNow, useObservableValue } from "@/ui/hooks/useSystem";
import { useTheme } from "@/ui/hooks/useTheme";
import { Icon } from "@/ui/Icon";
import { formatTimeOfDay } from "@/units/time";

import { AlarmNotification } from "../anchor/AlarmNotification";
import type { PreviewAdapters } from "../previewAdapters";
import type { Simulator } from "../simulator";

const INSETS = { top: 44, bottom: 28, left: 0, right: 0 };

interface SystemBarsProps {
  simulator: Simulator;
  adapters: PreviewAdapters;
}

function SystemBars({
  simulator: { system, location, foreground },
  adapters,
}: SystemBarsProps): ReactElement {
  const { colors } = useTheme();
  const time = formatTimeOfDay(useNow()).split(" ")[0];
  const isOnline = useObservableValue(system.isOnline);
  const task = useObservableValue(location.backgroundTask);
  const screen = useObservableValue(foreground);

  return (
    <div className="system-bars" aria-hidden style={{ color: colors.text }}>
      <header style={{ height: INSETS.top }}>
        <span>{time}</span>
        <Icon name={isOnline ? "wifi" : "airplane"} size={18} />
        <Icon name="battery-70" size={18} />
      </header>
      <footer />
      {screen !== "app" && (
        <div className="lock-screen" onClick={() => foreground.set("app")}>
          <h1>{screen === "call" ? "On a call" : time}</h1>
          {task && (
            <p>
              <b>{task.notificationTitle}</b>
              {task.notificationBody}
            </p>
          )}
          <AlarmNotification adapters={adapters} />
          <small>Click to return to Limpkin</small>
        </div>
      )}
    </div>
  );
}

/** Adds what a phone has around the app: safe areas, system bars and the lock screen. */
export function createRootFrame(props: SystemBarsProps): ComponentType<{ children: ReactNode }> {
  return function RootFrame({ children }) {
    return (
      <SafeAreaInsetsContext value={INSETS}>
        {children}
        {createPortal(<SystemBars {...props} />, document.body)}
      </SafeAreaInsetsContext>
    );
  };
}
