import { randomUUID } from "node:crypto";
import NetInfo from "@react-native-community/netinfo";
import { act, render, screen, waitFor } from "@testing-library/react-native";
import { Linking } from "react-native";
import App from "../../../App.js";
import { createPhoneServices } from "../../../services/phoneServices.js";
import { createSavedSession } from "../../../store/savedSession.js";
import { createMemoryApi } from "../../support/memoryApi.js";
import { fillField, pressButton } from "./actions.js";

/** The whole App on the phone's own services, with the in-memory api as its server. */
export function createTestPhone() {
  const apiMocks = {};
  const backend = createMemoryApi();
  const { roastery } = backend;
  const services = {
    ...createPhoneServices("http://127.0.0.1"),
    createApi: (session) => ({
      ...backend.createApi(session),
      ...apiMocks,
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

  async function signIn() {
    const { email } = roastery.admin;
    await fillField("E-mail address", email);
    await pressButton("Send code");
    await screen.findByText("Check your e-mail");
    await fillField("One-time code", backend.getSignInCode(email));
  }

  return {
    backend,
    roastery,
    services,
    /** Calls assigned before the launch extend or replace the in-memory api. */
    apiMocks,
    launchApp,
    signIn,

    addUser(role) {
      const user = {
        ...roastery.admin,
        id: randomUUID(),
        email: `${role}@roastery.test`,
        name: `Tom ${role}`,
        role,
      };
      roastery.records.put("users", user);
      return user;
    },

    /** Launches with the saved session of `user`, and waits until live. */
    async openWorkspace(user = roastery.admin) {
      await createSavedSession(services).create({
        apiUrl: services.apiUrl,
        roasteryId: roastery.id,
        userId: user.id,
        tokens: backend.createTokens(user),
      });
      launchApp();
      await screen.findByLabelText("Sync status: Live", {
        includeHiddenElements: true,
      });
    },

    async openLink(url) {
      const [, handleLink] = Linking.addEventListener.mock.lastCall;
      await act(async () => handleLink({ url }));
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

    expectStoredRecords: (kind, expectedRecords) =>
      waitFor(() =>
        expect(roastery.records.list(kind)).toMatchObject(expectedRecords),
      ),

    setOnline: (isOnline) =>
      act(async () => {
        await backend.setOnline(isOnline);
        emitNetworkState(!isOnline);
        emitNetworkState(isOnline);
      }),
  };
}
