import NetInfo from "@react-native-community/netinfo";
import { act, render, screen, waitFor } from "@testing-library/react-native";
import App from "../../../App.js";
import { createPhoneServices } from "../../../services/phoneServices.js";
import { dismissToast } from "../../../store/toastStore.js";
import { createMemoryApi } from "../../support/memoryApi.js";
import { fillField, findButton, pressButton } from "./actions.js";

afterEach(() => {
  dismissToast();
  jest.clearAllTimers();
});

/** The whole App on the phone's own services, with the in-memory api as its server. */
export function createTestPhone(extraApiCalls = {}) {
  // These run in real time. Unlike real timers, they can be cleared after a test.
  jest.useFakeTimers({
    advanceTimers: true,
    doNotFake: ["nextTick", "setImmediate", "queueMicrotask"],
  });
  const backend = createMemoryApi();
  const { roastery } = backend;
  const services = {
    ...createPhoneServices("http://127.0.0.1"),
    createApi: (session) => ({
      ...backend.createApi(session),
      ...extraApiCalls,
    }),
    crashReporter: { reportError: jest.fn() },
  };

  function emitNetworkState(isConnected) {
    for (const [listener] of NetInfo.addEventListener.mock.calls) {
      listener({ type: "wifi", isConnected });
    }
  }

  function launchApp() {
    render(<App services={services} />);
  }

  async function signIn({ email } = roastery.admin) {
    await fillField("E-mail address", email);
    await pressButton("Send code");
    await screen.findByText("Check your e-mail");
    await fillField("One-time code", backend.getSignInCode(email));
  }

  return {
    backend,
    roastery,
    services,
    launchApp,
    signIn,

    /** Launches, signs in, and waits on the Orders tab until live. */
    async openWorkspace(user) {
      launchApp();
      await signIn(user);
      await findButton("Sync status: Live");
    },

    /** Storage survives; timers do not. */
    relaunchApp() {
      screen.unmount();
      jest.clearAllTimers();
      launchApp();
    },

    expectStoredRecord: (kind, id, expectedFields) =>
      waitFor(() =>
        expect(roastery.records.get(kind, id)).toMatchObject(expectedFields),
      ),

    setOnline: (isOnline) =>
      act(async () => {
        await backend.setOnline(isOnline);
        emitNetworkState(!isOnline);
        emitNetworkState(isOnline);
      }),
  };
}
