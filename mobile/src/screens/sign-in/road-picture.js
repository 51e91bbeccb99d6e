import { StyleSheet, View } from "react-native";
import Svg, { Circle, G, Path } from "react-native-svg";
import { palette, space, tint } from "@/design/tokens";

const HUTS = "M14 118V98h34v20M8 100l23-19 23 19M26 118v-12h10v12M58 118v-14h24v14M54 106l16-13 16 13";
const TREE = "M100 118v-14M100 104c-14 0-14-16-6-18 1-11 15-10 15 0 8 3 5 18-9 18";
const TOWN =
  "M238 66V34h22v32M260 66V14h28v52M288 66V40h24v26M245 43h8M245 53h8M268 25h12M268 36h12M268 47h12M296 50h8";
const ROAD = "M52 134c60 8 104 2 120-22s40-32 102-30";

/** A road from a village to a town. */
export function RoadPicture() {
  return (
    <View aria-hidden style={styles.frame}>
      <Svg width="100%" height="100%" viewBox="0 0 328 150">
        <G fill="none" strokeWidth={2} strokeLinecap="round" strokeLinejoin="round">
          <Path d={`${HUTS}${TREE}M4 118h112`} stroke={palette.good} />
          <Path d={`${TOWN}M228 66h94`} stroke={palette.violet} />
          <Path d={ROAD} stroke={tint("accent", 0.1)} strokeWidth={16} />
          <Path d={ROAD} stroke={palette.accent} strokeWidth={3} strokeDasharray={[1, 9]} />
        </G>
        <Circle cx={52} cy={134} r={5} fill={palette.good} />
        <Circle cx={274} cy={82} r={5} fill={palette.accent} />
        <Circle cx={150} cy={34} r={13} fill={tint("caution", 0.85)} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { width: "100%", height: 150, marginTop: space.section }
});
