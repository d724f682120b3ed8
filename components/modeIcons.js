import Camera from "lucide-react-native/icons/camera";
import Timer from "lucide-react-native/icons/timer";
import Video from "lucide-react-native/icons/video";

export const MODE_ICONS = { video: Video, photo: Camera, timelapse: Timer };
