import type { LucideIcon } from 'lucide-react-native';
import AppWindow from 'lucide-react-native/icons/app-window';
import AudioLines from 'lucide-react-native/icons/audio-lines';
import CircuitBoard from 'lucide-react-native/icons/circuit-board';
import Cpu from 'lucide-react-native/icons/cpu';
import EthernetPort from 'lucide-react-native/icons/ethernet-port';
import Fan from 'lucide-react-native/icons/fan';
import Gamepad2 from 'lucide-react-native/icons/gamepad-2';
import Gpu from 'lucide-react-native/icons/gpu';
import HardDrive from 'lucide-react-native/icons/hard-drive';
import Headphones from 'lucide-react-native/icons/headphones';
import Keyboard from 'lucide-react-native/icons/keyboard';
import MemoryStick from 'lucide-react-native/icons/memory-stick';
import Mic from 'lucide-react-native/icons/mic';
import Monitor from 'lucide-react-native/icons/monitor';
import Mouse from 'lucide-react-native/icons/mouse';
import PcCase from 'lucide-react-native/icons/pc-case';
import PenTool from 'lucide-react-native/icons/pen-tool';
import PlugZap from 'lucide-react-native/icons/plug-zap';
import Puzzle from 'lucide-react-native/icons/puzzle';
import RectangleGoggles from 'lucide-react-native/icons/rectangle-goggles';
import Speaker from 'lucide-react-native/icons/speaker';
import Usb from 'lucide-react-native/icons/usb';
import Webcam from 'lucide-react-native/icons/webcam';

import type { ComponentType } from '@/src/data/schemas/component';

export const COMPONENT_ICONS: Record<ComponentType, LucideIcon> = {
  cpu: Cpu,
  gpu: Gpu,
  ram: MemoryStick,
  motherboard: CircuitBoard,
  storage: HardDrive,
  psu: PlugZap,
  case: PcCase,
  cooler: Fan,
  os: AppWindow,
  soundcard: AudioLines,
  network: EthernetPort,
  other_hw: Puzzle,
  monitor: Monitor,
  keyboard: Keyboard,
  mouse: Mouse,
  headset: Headphones,
  speakers: Speaker,
  microphone: Mic,
  controller: Gamepad2,
  webcam: Webcam,
  vr_headset: RectangleGoggles,
  drawing_tablet: PenTool,
  other_periph: Usb,
};
