import type { ReportFormat } from '@/src/utils/reports/types';

/** One short report per format. Each private detail contains "secret" or is a documentation address. */
export const REPORTS: Record<ReportFormat, string> = {
  dxdiag: `
       Machine name: SECRET-PC
   Operating System: Windows 11 Pro 64-bit (10.0, Build 22631)
System Manufacturer: Gigabyte Technology Co., Ltd.
       System Model: B550M AORUS PRO
          Processor: AMD Ryzen 5 5600X 6-Core Processor    (12 CPUs), ~3.7GHz
             Memory: 32768MB RAM
Available OS Memory: 28610MB RAM
          Card name: NVIDIA GeForce RTX 3070
         Device Key: Enum\\PCI\\VEN_10DE&DEV_2484
   Dedicated Memory: 8018 MB
       Current Mode: 2560 x 1440 (32 bit) (165Hz)
       Monitor Name: Generic PnP Monitor
      Monitor Model: 27GP850
         Monitor Id: GSM5BD3
-------------
        Description: Headphones (Secret's Sony Headphones)
`,
  msinfo32: `
OS Name\tMicrosoft Windows 10 Home\t
Version\t10.0.19045 Build 19045\t
Other OS Description \tNot Available\t
System Name\tSECRET-PC\t
System Manufacturer\tMicro-Star International Co., Ltd.\t
System Model\tMS-7C02\t
System Type\tx64-based PC\t
Processor\tAMD Ryzen 5 2600 Six-Core Processor, 3400 Mhz, 6 Core(s), 12 Logical Processor(s)\t
BIOS Version/Date\tAmerican Megatrends Inc. 1.C0, 01/02/2020\t
SMBIOS Version\t2.8\t
BIOS Mode\tUEFI\t
BaseBoard Manufacturer\tMicro-Star International Co., Ltd.\t
BaseBoard Product\tB450 TOMAHAWK (MS-7C02)\t
BaseBoard Version\t1.0\t
Platform Role\tDesktop\t
Windows Directory\tC:\\Windows\t
User Name\tSECRET-PC\\secret\t
Installed Physical Memory (RAM)\t16.0 GB\t
Total Virtual Memory\t24.0 GB\t
`,
  steam: `
Computer Information:
    Manufacturer:  ASRock
    Model:  B450M Pro4
    Form Factor: Desktop
Processor Information:
    CPU Vendor:  AuthenticAMD
    CPU Brand:  AMD Ryzen 7 3700X 8-Core Processor
    FCMOV:  Supported
Operating System Version:
    "Manjaro Linux" (64 bit)
Video Card:
    Driver:  NVIDIA Corporation NVIDIA GeForce RTX 2070/PCIe/SSE2
    Monitor Refresh Rate: 143 Hz
    Number of Monitors:  1
    Number of Logical Video Cards:  2
    Primary Display Resolution:  1920 x 1080
    Primary Display Size: 20.91" x 11.77" (23.98" diag)
    Primary VRAM: 8192 MB
Memory:
    RAM:  15921 Mb
Miscellaneous:
    MAC Address hash: secret
`,
  pcpartpicker: `
PCPartPicker Part List: https://pcpartpicker.com/user/secret/saved/
CPU: Intel Core i5-12600K 3.7 GHz 10-Core Processor  ($179.00 @ Amazon)
Memory: Crucial Pro 32 GB (2 x 16 GB) DDR5-5600 CL46 Memory  (Purchased For $80.00)
Total: $259.00
`,
  speccy: `
Operating System
\tWindows 10 Pro 64-bit
CPU
\tIntel Core i5 4690K @ 3.50GHz\t41 °C
\tHaswell 22nm Technology
RAM
\t8.00GB Dual-Channel DDR3 @ 799MHz (9-9-9-24)
Motherboard
\tASUSTeK COMPUTER INC. Z97-A (SOCKET 1150)\t30 °C
Graphics
\tDELL U2414H (1920x1080@60Hz)
\t4095MB NVIDIA GeForce GTX 970 (MSI)\t38 °C
\tForceWare version: 456.71
\tSLI Disabled
Storage
\t232GB Samsung SSD 860 EVO 250GB (SATA (SSD))\t29 °C
Optical Drives
\tASUS DRW-24F1ST
Operating System
\tSerial Number: secret
`,
  fastfetch: `
   .:oo:.     secret@secret-pc
  :o:  :o:    OS: Fedora Linux 41 (Workstation Edition) x86_64
  :o:  :o:    Host: X670E Steel Legend (1.0)
   ':oo:'     Display (DELL S2721DGF): 2560x1440 in 27", 165 Hz [External]
              CPU: AMD Ryzen 9 7900X (24) @ 5.73 GHz
              GPU: AMD Radeon RX 7800 XT @ 2.43 GHz (15.98 GiB) [Discrete]
              Memory: 6.10 GiB / 30.50 GiB (20%)
              Disk (/home/secret): 90.00 GiB / 930.00 GiB (10%) - btrfs
              Local IP (eth0): 192.0.2.7/24
`,
  neofetch: `
secret@secret-pc
OS: Debian GNU/Linux 12 (bookworm) x86_64
Host: ThinkPad X270
Uptime: 5 mins
Resolution: 1366x768
CPU: Intel i5-7200U (4) @ 3.100GHz
GPU: Intel Kaby Lake-U GT2 [HD Graphics 620]
Memory: 1200MiB / 7690MiB
`,
  inxi: `
System:
  Host: secret-pc Kernel: 6.1.0 bits: 64 Distro: Debian GNU/Linux
    12 (bookworm)
Machine:
  Type: Desktop Mobo: ASUSTeK model: PRIME X570-P v: Rev X.0x serial: secret
CPU:
  Info: 8-core model: AMD Ryzen 7
    5700X bits: 64 type: MT MCP
Graphics:
  Device-1: NVIDIA TU116 [GeForce GTX 1660 SUPER] driver: nvidia v: 535.1 bus-ID: 09:00.0
  Display: x11 server: X.Org v: 21.1 resolution: 2560x1440~144Hz
Network:
  Device-1: Intel I211 Gigabit Network driver: igb
  IF: enp4s0 state: up mac: 00:00:5e:00:53:01
Drives:
  ID-1: /dev/sda vendor: Crucial model: CT500MX500SSD1 size: 465.76 GiB serial: secret
Partition:
  ID-1: / size: 456.39 GiB used: 80 GiB (17.5%) fs: ext4
Info:
  Processes: 300 Memory: 31.26 GiB used: 3.1 GiB (9.9%) inxi: 3.3.26
`,
  freeform: `
Hostname: secret-rtx3080
CPU: 5800x3d / RAM: 2x16
`,
};
