import { CameraView } from "expo-camera";
import { useState } from "react";
import { ActivityIndicator, StyleSheet, View } from "react-native";
import Svg, { Path } from "react-native-svg";
import { colors, radii, spacing } from "../../theme/index.js";
import IconButton from "../IconButton.js";
import CameraHint from "./CameraHint.js";

const SCANNER_SETTINGS = {
  barcodeTypes: ["qr", "code128", "ean13", "ean8", "upc_a"],
};

const CORNER_MARKS_PATH = "M16 24v-8h8M76 16h8v8M84 76v8h-8M24 84h-8v-8";

function CameraPreview({ onCameraReady, ...cameraProps }) {
  const [hasStarted, setHasStarted] = useState(false);
  const [isTorchOn, setIsTorchOn] = useState(false);

  function handleCameraReady() {
    setHasStarted(true);
    onCameraReady();
  }

  return (
    <>
      <CameraView
        facing="back"
        enableTorch={isTorchOn}
        barcodeScannerSettings={SCANNER_SETTINGS}
        style={StyleSheet.absoluteFill}
        onCameraReady={handleCameraReady}
        {...cameraProps}
      />
      <View
        accessible
        role="img"
        aria-label="Camera view"
        style={StyleSheet.absoluteFill}
      >
        <Svg width="100%" height="100%" viewBox="0 0 100 100">
          <Path
            d={CORNER_MARKS_PATH}
            fill="none"
            stroke={colors.scrim}
            strokeWidth={1.6}
            strokeLinecap="round"
            strokeLinejoin="round"
          />
          <Path
            d={CORNER_MARKS_PATH}
            fill="none"
            stroke={colors.onPrimary}
            strokeWidth={0.9}
          />
        </Svg>
      </View>
      <CameraHint hasStarted={hasStarted} />
      <IconButton
        icon={isTorchOn ? "flashlight" : "flashlight-outline"}
        label={isTorchOn ? "Turn torch off" : "Turn torch on"}
        color={isTorchOn ? colors.onPrimary : colors.text}
        onPress={() => setIsTorchOn(!isTorchOn)}
        style={[styles.torch, isTorchOn && styles.torchOn]}
      />
    </>
  );
}

/** Only one preview can run at a time, so it is unmounted unless `isActive`. */
export default function Viewfinder({ isActive, isReady, ...cameraProps }) {
  return (
    <View style={styles.frame}>
      {isActive && isReady && <CameraPreview {...cameraProps} />}
      {!isReady && (
        <ActivityIndicator
          color={colors.onPrimary}
          aria-label="Starting the camera"
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    flexGrow: 1,
    justifyContent: "center",
    minHeight: 200,
    overflow: "hidden",
    borderRadius: radii.card,
    backgroundColor: colors.viewfinder,
  },
  torch: { position: "absolute", right: spacing.gap, bottom: spacing.gap },
  torchOn: { backgroundColor: colors.primary },
});
