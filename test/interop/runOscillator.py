"""Runs a logue SDK unit file on an emulated Cortex-M4.

Usage: runOscillator.py NOTES_JSON < unit_file > pcm

Each note has `pitch`, `frameCount` and optionally `shape` and `isTriggered`. The output is the
signed 32-bit PCM of every note in turn.
"""

import io
import json
import struct
import sys
import zipfile

from unicorn import UC_ARCH_ARM, UC_MODE_THUMB, Uc, arm_const

RAM_ADDRESS, RAM_SIZE = 0x20000000, 0x8000
HOST_ADDRESS, HOST_SIZE = 0x10000000, 0x1000
RETURN_ADDRESS = HOST_ADDRESS
VOICE_ADDRESS = HOST_ADDRESS + 0x400
OUTPUT_ADDRESS = HOST_ADDRESS + 0x500
BLOCK_FRAME_COUNT = 64
MAX_INSTRUCTION_COUNT = 10_000
SHAPE_PARAMETER_INDEX = 6
HOOK_OFFSETS = {"entry": 16, "render": 20, "note_on": 24, "note_off": 28, "parameter": 40}
ARGUMENT_REGISTERS = [arm_const.UC_ARM_REG_R0, arm_const.UC_ARM_REG_R1, arm_const.UC_ARM_REG_R2]
# Nonzero, to expose state or output that the unit leaves uninitialized.
FILL_BYTE = b"\x55"


class Synthesizer:
    def __init__(self, payload):
        self.payload = payload
        self.cpu = Uc(UC_ARCH_ARM, UC_MODE_THUMB)
        self.cpu.ctl_set_cpu_model(arm_const.UC_CPU_ARM_CORTEX_M4)
        self.cpu.mem_map(RAM_ADDRESS, RAM_SIZE)
        self.cpu.mem_map(HOST_ADDRESS, HOST_SIZE)
        self.cpu.mem_write(RAM_ADDRESS, payload.ljust(RAM_SIZE, FILL_BYTE))
        self.call_hook("entry", payload[8] << 8 | 4, 0x00010100)
        for parameter_index in range(8):
            self.call_hook("parameter", parameter_index, 0)

    def call_hook(self, name, *arguments):
        (address,) = struct.unpack_from("<I", self.payload, HOOK_OFFSETS[name])
        for register, value in zip(ARGUMENT_REGISTERS, arguments):
            self.cpu.reg_write(register, value)
        self.cpu.reg_write(arm_const.UC_ARM_REG_SP, HOST_ADDRESS + HOST_SIZE)
        self.cpu.reg_write(arm_const.UC_ARM_REG_LR, RETURN_ADDRESS | 1)
        self.cpu.emu_start(address, RETURN_ADDRESS, count=MAX_INSTRUCTION_COUNT)
        if self.cpu.reg_read(arm_const.UC_ARM_REG_PC) != RETURN_ADDRESS:
            raise RuntimeError(f"hook {name} exceeded {MAX_INSTRUCTION_COUNT} instructions")

    def render_note(self, note):
        self.cpu.mem_write(VOICE_ADDRESS, struct.pack("<iH10x", 0, note["pitch"]))
        self.call_hook("parameter", SHAPE_PARAMETER_INDEX, note.get("shape", 0))
        if note.get("isTriggered", True):
            self.call_hook("note_on", VOICE_ADDRESS)
        for start in range(0, note["frameCount"], BLOCK_FRAME_COUNT):
            frame_count = min(BLOCK_FRAME_COUNT, note["frameCount"] - start)
            self.cpu.mem_write(OUTPUT_ADDRESS, FILL_BYTE * 4 * frame_count)
            self.call_hook("render", VOICE_ADDRESS, OUTPUT_ADDRESS, frame_count)
            yield self.cpu.mem_read(OUTPUT_ADDRESS, 4 * frame_count)
        self.call_hook("note_off", VOICE_ADDRESS)


def main():
    archive = zipfile.ZipFile(io.BytesIO(sys.stdin.buffer.read()))
    synthesizer = Synthesizer(archive.read(archive.namelist()[0] + "payload.bin"))
    for note in json.loads(sys.argv[1]):
        sys.stdout.buffer.writelines(synthesizer.render_note(note))


if __name__ == "__main__":
    main()
