export { GoHome as default } from "@/components/role-stack";
