cmake_minimum_required(VERSION 3.13)
project(RondoVideoEncoder)

set(CMAKE_CXX_STANDARD 20)

add_library(RondoVideoEncoder SHARED src/main/cpp/OnLoad.cpp)
include(${CMAKE_SOURCE_DIR}/../nitrogen/generated/android/RondoVideoEncoder+autolinking.cmake)

find_package(react-native-nitro-image REQUIRED)
find_package(react-native-vision-camera REQUIRED)

target_link_libraries(RondoVideoEncoder
  android
  log
  react-native-nitro-image::NitroImage
  react-native-vision-camera::VisionCamera
)
