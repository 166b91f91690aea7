/* One output section, so that the image includes .bss and the appended sample cannot overlap it. */
SECTIONS {
  .image 0x20000000 : {
    KEEP(*(.hooks))
    *(.text*)
    *(.rodata*)
    *(.data*)
    *(.bss*)
    . = ALIGN(4);
    sample = .;
  }
}
